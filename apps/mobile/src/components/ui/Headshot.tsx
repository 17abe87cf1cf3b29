import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from '@/lib/cn';
import { Photo, type PhotoProps } from './Photo';
import { Text } from './Text';

interface Props extends ViewProps {
  name: string;
  url: string | null | undefined;
  initialsSize?: number;
  fit?: PhotoProps['fit'];
}

const initialsOf = (name: string) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

/** A photo that fills its box, or initials. It is decorative: the name is shown beside it. */
export function Headshot({
  name,
  url,
  initialsSize = 32,
  fit,
  className,
  children,
  ...props
}: Props) {
  const [brokenUrl, setBrokenUrl] = useState<string>();
  const isShown = !!url && url !== brokenUrl;
  return (
    <View
      className={cn(
        'items-center justify-center overflow-hidden rounded-xl bg-raised',
        isShown && fit === 'contain' && 'bg-plate',
        className,
      )}
      {...props}
    >
      {isShown ? (
        <Photo url={url} fit={fit} onError={() => setBrokenUrl(url)} />
      ) : (
        <Text
          aria-hidden
          maxFontSizeMultiplier={1}
          className="font-extrabold text-muted"
          style={{ fontSize: initialsSize, lineHeight: initialsSize * 1.25 }}
        >
          {initialsOf(name)}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Avatar({ size = 44, className, ...props }: Props & { size?: number }) {
  return (
    <Headshot
      initialsSize={Math.max(11, Math.round(size * 0.36))}
      className={cn('rounded-full', className)}
      style={{ width: size, height: size }}
      {...props}
    />
  );
}

/** A company's logo, whole, on a grey against which both black and white artwork show. */
export function Logo({ className, ...props }: Props & { size: number }) {
  return <Avatar fit="contain" className={cn('rounded-lg', className)} {...props} />;
}
