import { clsx } from 'clsx';
import { isSecondTap } from '@/lib/double-tap';
import type { BaseButtonProps } from './BaseButton';

/** The browser's own button. Pressable would redraw on each hover, focus, press and release. */
export function BaseButton({
  className,
  disabled,
  blocked,
  once,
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
      onClick={({ detail, clientX, clientY }) => {
        const byPointer = detail > 0;
        if (!(once && byPointer && isSecondTap(clientX, clientY))) (blocked ?? onPress)?.();
      }}
      {...props}
    />
  );
}
