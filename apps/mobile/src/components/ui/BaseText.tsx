import type { TextProps, TextStyle } from 'react-native';

export { Text as BaseText } from 'react-native';

type Supported =
  | 'children'
  | 'className'
  | 'numberOfLines'
  | 'selectable'
  | 'maxFontSizeMultiplier'
  | 'accessibilityHint'
  | 'aria-hidden'
  | 'testID';

/** What the browser's twin understands too. */
export interface BaseTextProps extends Pick<TextProps, Supported> {
  role?: 'heading' | 'status' | 'alert' | 'none';
  'aria-level'?: 1 | 2 | 3;
  'aria-live'?: 'polite';
  style?: Pick<TextStyle, 'fontSize' | 'lineHeight'> & { color?: string };
}
