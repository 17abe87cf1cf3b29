export const FINDER_PROMPT = 'Find people, calls, notes or talent';
