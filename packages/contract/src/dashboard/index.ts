export * from './audition-day';
export * from './finder';
export * from './needs';
export * from './overview';
export * from './pipeline';
export * from './exports';
