import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TabBar } from '@/components/shell/TabBar';
import { TopBar } from '@/components/shell/TopBar';
import { AboveTabBar } from '@/components/ui/Screen';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { cn } from '@/lib/cn';

/** A browser keeps the other tabs behind this one, where it would still lay them out and tab to them. */
function TabScene({ children }: { children: ReactNode }) {
  return (
    <View className={cn('flex-1', !useIsFocused() && 'web:[content-visibility:hidden]')}>
      {children}
    </View>
  );
}

export default function TabsLayout() {
  const { wide } = useBreakpoint();
  return (
    <View className="flex-1">
      {!wide && <TopBar />}
      <AboveTabBar value={!wide}>
        <Tabs
          screenLayout={({ children }) => <TabScene>{children}</TabScene>}
          backBehavior="history"
          tabBar={() => null}
          screenOptions={{ headerShown: false }}
        />
      </AboveTabBar>
      {!wide && <TabBar />}
    </View>
  );
}
