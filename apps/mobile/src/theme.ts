import { colors } from '@callboard/contract/look';

/** The design tokens. Tailwind reads them too, so `colors.accent` is also `bg-accent`. */
export { colors };

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const breakpoints = { wide: 768, split: 1024 } as const;

/** A status colour, as an icon colour and as classes for text, a 15% tint and a solid fill. */
export const tones = {
  accent: { color: colors.accent, text: 'text-accent', tint: 'bg-accent/15', fill: 'bg-accent' },
  waiting: {
    color: colors.waiting,
    text: 'text-waiting',
    tint: 'bg-waiting/15',
    fill: 'bg-waiting',
  },
  info: { color: colors.info, text: 'text-info', tint: 'bg-info/15', fill: 'bg-info' },
  success: {
    color: colors.success,
    text: 'text-success',
    tint: 'bg-success/15',
    fill: 'bg-success',
  },
  danger: { color: colors.danger, text: 'text-danger', tint: 'bg-danger/15', fill: 'bg-danger' },
  neutral: { color: colors.muted, text: 'text-muted', tint: 'bg-muted/15', fill: 'bg-muted' },
} as const;
export type Tone = keyof typeof tones;
