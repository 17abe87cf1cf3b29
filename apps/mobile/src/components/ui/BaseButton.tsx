import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

type Supported =
  | 'className'
  | 'accessibilityHint'
  | 'aria-label'
  | 'aria-busy'
  | 'aria-checked'
  | 'aria-selected'
  | 'testID';

/** What the browser's twin understands too. */
export interface BaseButtonProps extends Pick<PressableProps, Supported> {
  role?: 'button' | 'checkbox' | 'radio' | 'tab' | 'link';
  disabled?: boolean;
  /** Disables the control, and runs on a tap to say why. */
  blocked?: () => void;
  onPressIn?: () => void;
  onPress?: () => void;
  children?: ReactNode;
}

export function BaseButton({ blocked, children, ...props }: BaseButtonProps) {
  return (
    <Pressable {...props}>
      {children}
      {blocked && (
        <View
          aria-hidden
          className="absolute inset-0"
          onStartShouldSetResponder={() => true}
          onResponderRelease={blocked}
        />
      )}
    </Pressable>
  );
}
