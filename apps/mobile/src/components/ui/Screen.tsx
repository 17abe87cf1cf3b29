import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLargeText } from '@/hooks/useLargeText';
import { cn } from '@/lib/cn';
import { goBack } from '@/lib/navigation';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ScreenToastHost } from './ToastHost';
import { useFocusInView } from './useFocusInView';
import { Wash } from './Wash';

const WIDTHS = { form: 'max-w-[680px]', list: 'max-w-[920px]', page: 'max-w-[1280px]', full: '' };
const GUTTERS = 'px-5 md:px-10';

/** True where the tab bar already keeps the screen clear of the home indicator. */
export const AboveTabBar = createContext(false);

interface Props {
  title?: string;
  eyebrow?: string;
  /** Shows a back arrow, which leads here when nothing is behind the screen. */
  back?: Href;
  actions?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  /** With `false` the children fill the screen without gutters; for a PagedList or panes. */
  scroll?: boolean;
  width?: keyof typeof WIDTHS;
  wash?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  eyebrow,
  back,
  actions,
  footer,
  scroll = true,
  width = 'list',
  wash,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const bottom = use(AboveTabBar) ? 0 : insets.bottom;
  const { scroller, content, onLayout } = useFocusInView();
  const largeText = useLargeText();
  const column = cn('w-full self-center', WIDTHS[width]);
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: footer ? 0 : bottom }}>
      {wash && <Wash />}
      {title || back ? (
        <View
          className={cn(
            column,
            GUTTERS,
            'min-h-16 flex-row flex-wrap items-center gap-2 py-2 md:pb-4 md:pt-6',
          )}
        >
          {back && (
            <IconButton
              icon={ArrowLeft}
              label="Back"
              className="-ml-3"
              onPress={() => goBack(back)}
            />
          )}
          <View className={largeText ? 'grow basis-[220px]' : 'grow basis-[120px]'}>
            {eyebrow ? (
              <Text variant="eyebrow" numberOfLines={1} className="text-accent">
                {eyebrow}
              </Text>
            ) : null}
            {title ? (
              <Text
                variant="title"
                numberOfLines={2}
                className={cn(back && 'text-[20px] leading-[26px]')}
              >
                {title}
              </Text>
            ) : null}
          </View>
          {/* Actions go under the title together, rather than squeeze it. */}
          {actions && (
            <View className="ml-auto max-w-full flex-row flex-wrap items-center gap-2">
              {actions}
            </View>
          )}
        </View>
      ) : null}
      {scroll ? (
        <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={onLayout}>
          <View
            ref={content}
            collapsable={false}
            className={cn(column, GUTTERS, 'gap-4 pb-8 pt-2')}
          >
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className={cn(column, 'flex-1')}>{children}</View>
      )}
      <ScreenToastHost />
      {footer ? (
        <View className="border-t border-line bg-bar" style={{ paddingBottom: bottom }}>
          <View className={cn(column, GUTTERS, 'gap-2 py-3')}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}
