import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from '@/lib/cn';
import { Photo } from './Photo';
import { Text } from './Text';

interface Props extends ViewProps {
  name: string;
  url: string | null | undefined;
  initialsSize?: number;
}

const initialsOf = (name: string) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

/** A photo that fills its box, or initials. It is decorative: the name is shown beside it. */
export function Headshot({ name, url, initialsSize = 32, className, children, ...props }: Props) {
  const [brokenUrl, setBrokenUrl] = useState<string>();
  return (
    <View
      className={cn('items-center justify-center overflow-hidden rounded-xl bg-raised', className)}
      {...props}
    >
      {url && url !== brokenUrl ? (
        <Photo url={url} onError={() => setBrokenUrl(url)} />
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
