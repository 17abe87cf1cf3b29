export * from './accounts';
export * from './artists';
export * from './conversations';
export * from './dashboard';
export * from './media';
export * from './saved-searches';
export * from './upkeep';
export * from './casting';
