import { Pressable, View, type PressableProps } from 'react-native';
import { cn } from '@/lib/cn';

export interface TouchableProps extends Omit<PressableProps, 'aria-label'> {
  /** What a screen reader says. */
  label: string;
  /** Disables the control, and runs on a tap to say why. */
  blocked?: () => void;
  children?: React.ReactNode;
}

/** The base of everything that can be tapped: labelled, and dimmed while pressed. */
export function Touchable({ label, blocked, className, children, ...props }: TouchableProps) {
  const disabled = props.disabled || blocked !== undefined;
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      disabled={disabled}
      className={cn('active:opacity-60', disabled && 'opacity-40', className)}
    >
      {children}
      {blocked && (
        <View
          aria-hidden
          className="absolute inset-0"
          onStartShouldSetResponder={() => true}
          onResponderRelease={blocked}
          // Inside a disabled button, a browser reports only pointer events.
          onPointerUp={blocked}
        />
      )}
    </Pressable>
  );
}
