import { cn } from '@/lib/cn';
import { BaseButton, type BaseButtonProps } from './BaseButton';

export interface TouchableProps extends Omit<BaseButtonProps, 'aria-label'> {
  /** What a screen reader says. */
  label: string;
}

/** The base of everything that can be tapped: labelled, and dimmed while pressed. */
export function Touchable({ label, className, ...props }: TouchableProps) {
  const disabled = props.disabled || props.blocked !== undefined;
  return (
    <BaseButton
      role="button"
      aria-label={label}
      {...props}
      disabled={disabled}
      className={cn('active:opacity-60', disabled && 'opacity-40', className)}
    />
  );
}
