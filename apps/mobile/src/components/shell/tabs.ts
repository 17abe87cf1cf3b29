import { router, useGlobalSearchParams, usePathname, type UnknownOutputParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useEffect, useRef } from 'react';
import { useUnreadMessages } from '@/hooks/useMessages';
import { useStableHandler } from '@/hooks/useStableHandler';

const TABS = [
  { name: 'dashboard', label: 'Dashboard', icon: LayoutDashboard },
  { name: 'talent', label: 'Talent', icon: UserSearch },
  { name: 'projects', label: 'Projects', icon: Clapperboard },
  { name: 'schedule', label: 'Schedule', icon: CalendarDays },
  { name: 'messages', label: 'Messages', icon: MessageCircle },
];

/** The five sections, for the bottom bar and the top links. Each reopens as it was left. */
export function useTabs() {
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  const unreadMessages = useUnreadMessages();
  const lastParams = useRef<Record<string, UnknownOutputParams>>({});
  useEffect(() => {
    if (TABS.some(({ name }) => pathname === `/${name}`)) lastParams.current[pathname] = params;
  }, [pathname, params]);

  const open = useStableHandler((name: string) => {
    if (router.canDismiss()) router.dismissAll();
    router.navigate({ pathname: `/${name}`, params: lastParams.current[`/${name}`] });
  });

  return TABS.map((tab) => ({
    ...tab,
    active: pathname.startsWith(`/${tab.name}`),
    unread: tab.name === 'messages' ? unreadMessages : 0,
    open,
  }));
}

export type Tab = ReturnType<typeof useTabs>[number];

export const tabControl = ({ name, label, active, unread, open }: Tab) =>
  ({
    role: 'tab',
    'aria-selected': active,
    label: unread ? `${label}, ${unread} unread` : label,
    onPress: () => open(name),
  }) as const;
