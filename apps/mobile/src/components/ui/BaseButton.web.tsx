import { clsx } from 'clsx';
import type { BaseButtonProps } from './BaseButton';

/** The browser's own button. Pressable would redraw on each hover, focus, press and release. */
export function BaseButton({
  className,
  disabled,
  blocked,
  onPressIn,
  onPress,
  testID,
  accessibilityHint,
  ...props
}: BaseButtonProps) {
  return (
    <button
      type="button"
      // Without this Safari neither focuses a button nor tabs to it.
      tabIndex={0}
      disabled={disabled && !blocked}
      aria-disabled={disabled || undefined}
      data-testid={testID}
      className={clsx('base-button', className)}
      onPointerDown={disabled ? undefined : onPressIn}
      onClick={() => (blocked ?? onPress)?.()}
      {...props}
    />
  );
}
