import { Tabs } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { TabBar } from '@/components/shell/TabBar';
import { TopBar } from '@/components/shell/TopBar';
import { AboveTabBar } from '@/components/ui/Screen';
import { useBreakpoint } from '@/hooks/useBreakpoint';

export default function TabsLayout() {
  const { wide } = useBreakpoint();
  return (
    <View className="flex-1">
      {!wide && <TopBar />}
      <AboveTabBar value={!wide}>
        <Tabs backBehavior="history" tabBar={() => null} screenOptions={{ headerShown: false }} />
      </AboveTabBar>
      {!wide && <TabBar />}
    </View>
  );
}
