import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { IconButton } from '@/components/ui/IconButton';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Wordmark } from '@/components/ui/Wordmark';
import { useUnreadNotifications } from '@/hooks/useNotifications';
import { useHealth } from '@/hooks/useReference';
import { cn } from '@/lib/cn';
import { AccountMenu } from './AccountMenu';
import { tabControl, useTabs } from './tabs';

function TopLinks() {
  return (
    <View role="tablist" aria-label="Sections" className="flex-row self-stretch lg:ml-6">
      {useTabs().map((tab) => (
        <Touchable
          key={tab.name}
          {...tabControl(tab)}
          className="flex-row items-center justify-center gap-1.5 px-2 lg:px-4"
        >
          <Text
            variant="label"
            maxFontSizeMultiplier={1.15}
            className={cn('lg:text-[14px]', !tab.active && 'text-muted')}
          >
            {tab.label}
          </Text>
          <CountBadge count={tab.unread} />
          {tab.active && (
            <View className="absolute bottom-0 h-[3px] w-8 rounded-t-full bg-accent" />
          )}
        </Touchable>
      ))}
    </View>
  );
}

export function TopBar({ links }: { links?: boolean }) {
  const unread = useUnreadNotifications();
  const demo = useHealth().data?.demo;
  return (
    <View
      role="banner"
      className="h-[52px] flex-row items-center gap-2 border-b border-line bg-bar pl-4 pr-3 md:h-14 lg:px-9"
    >
      <Wordmark />
      {links && <TopLinks />}
      <View className="flex-1 flex-row items-center justify-end">
        {demo && <StatusBadge status="Demo data" className="mr-1 shrink self-center" />}
        <IconButton
          icon={Bell}
          label={unread ? `Notifications, ${unread} unread` : 'Notifications'}
          count={unread}
          onPress={() => router.navigate('/notifications')}
        />
        <AccountMenu />
      </View>
    </View>
  );
}
