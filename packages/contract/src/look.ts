// What the app and the API's own pages share of the look. It imports nothing, so Tailwind can load it.

export const colors = {
  page: '#000000',
  bar: '#09090B',
  card: '#0E0E10',
  sheet: '#18181B',
  raised: '#27272A',
  track: '#52525B',
  plate: '#B4B4BB',
  line: 'rgba(255, 255, 255, 0.1)',
  ink: '#FFFFFF',
  muted: '#A1A1AA',
  accent: '#FF6B35',
  'accent-soft': '#FF8C42',
  'on-accent': '#09090B',
  waiting: '#FBBF24',
  info: '#60A5FA',
  success: '#34D399',
  danger: '#F87171',
} as const;

/** Callboard's mark, a headshot pinned to the board, as paths on a 48-unit square. */
export const MARK = {
  card: 'M13 5h22a7 7 0 0 1 7 7v28a7 7 0 0 1-7 7H13a7 7 0 0 1-7-7V12a7 7 0 0 1 7-7z',
  sitter: 'M17 22.5a7 7 0 1 0 14 0a7 7 0 1 0-14 0zM12 41.5c0-6 5-9.5 12-9.5s12 3.5 12 9.5z',
  pin: 'M19.5 5.5a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0z',
};
