import { cn } from '@/lib/cn';
import { BaseText, type BaseTextProps } from './BaseText';

const VARIANTS = {
  display: 'font-extrabold text-[32px] leading-[38px] tracking-[-1px]',
  title: 'font-extrabold text-[24px] leading-[30px] tracking-[-0.6px]',
  heading: 'font-extrabold text-[18px] leading-[24px] tracking-[-0.3px]',
  strong: 'font-semibold text-[15px] leading-[22px]',
  body: 'font-normal text-[15px] leading-[22px]',
  label: 'font-semibold text-[13px] leading-[18px]',
  caption: 'font-normal text-[13px] leading-[18px] text-muted',
  eyebrow: 'font-extrabold text-[11px] leading-[16px] uppercase tracking-[1.6px] text-muted',
};
const HEADING_LEVELS: Partial<Record<Variant, 1 | 2>> = { display: 1, title: 1, heading: 2 };

type Variant = keyof typeof VARIANTS;

/** Display, title and heading text is announced as a heading; `role="none"` opts out. */
export function Text({
  variant = 'body',
  className,
  ...props
}: BaseTextProps & { variant?: Variant }) {
  const level = props.role ? undefined : HEADING_LEVELS[variant];
  return (
    <BaseText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={1.6}
      className={cn('text-ink', VARIANTS[variant], className)}
      {...props}
    />
  );
}
