import type { ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent, type PressableProps } from 'react-native';
import { isSecondTap } from '@/lib/double-tap';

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
  /** Ignores the second half of a double tap; for a control whose neighbour takes its place. */
  once?: boolean;
  onPressIn?: () => void;
  onPress?: () => void;
  children?: ReactNode;
}

export function BaseButton({ blocked, once, onPress, children, ...props }: BaseButtonProps) {
  // A screen reader's press has no place.
  const press = (event?: GestureResponderEvent) => {
    const touch = event?.nativeEvent;
    if (!(once && touch && isSecondTap(touch.pageX, touch.pageY))) onPress?.();
  };
  return (
    <Pressable {...props} onPress={press}>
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
