import { memo, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '@/components/ui/CountBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cn } from '@/lib/cn';
import { colors } from '@/theme';
import { tabControl, useTabs, type Tab } from './tabs';

function useKeyboardShown() {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}

const TabButton = memo(function TabButton(tab: Tab) {
  const { label, icon: Icon, active, unread } = tab;
  return (
    <Touchable {...tabControl(tab)} className="h-14 flex-1 items-center justify-center gap-1">
      {active && <View className="absolute top-0 h-[3px] w-8 rounded-b-full bg-accent" />}
      <View>
        <Icon size={22} color={active ? colors.accent : colors.muted} />
        <CountBadge count={unread} className="absolute -top-1 left-3.5" />
      </View>
      <Text
        maxFontSizeMultiplier={1.15}
        className={cn(
          'font-semibold text-[11px] leading-[14px]',
          active ? 'text-accent' : 'text-muted',
        )}
      >
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar() {
  const tabs = useTabs();
  const { bottom } = useSafeAreaInsets();
  if (useKeyboardShown()) return null;
  return (
    <View
      role="tablist"
      aria-label="Sections"
      className="flex-row border-t border-line bg-bar"
      style={{ paddingBottom: bottom }}
    >
      {tabs.map((tab) => (
        <TabButton key={tab.name} {...tab} />
      ))}
    </View>
  );
}
