import { clsx } from 'clsx';
import type { BaseTextProps } from './BaseText';

/** One element, where React Native for Web draws five layers for each text. */
export function BaseText({
  className,
  numberOfLines = 0,
  selectable,
  style,
  testID,
  maxFontSizeMultiplier,
  accessibilityHint,
  ...props
}: BaseTextProps) {
  const level = props['aria-level'];
  const Tag = level ? (`h${level}` as const) : 'span';
  return (
    <Tag
      dir="auto"
      data-testid={testID}
      className={clsx(
        'base-text',
        numberOfLines === 1 && 'one-line',
        numberOfLines > 1 && 'some-lines',
        selectable && 'select-text',
        className,
      )}
      style={{
        ...style,
        lineHeight: style?.lineHeight && `${style.lineHeight}px`,
        WebkitLineClamp: numberOfLines > 1 ? numberOfLines : undefined,
      }}
      {...props}
    />
  );
}
