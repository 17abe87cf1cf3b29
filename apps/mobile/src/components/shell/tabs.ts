import { router, useGlobalSearchParams, usePathname, type UnknownOutputParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useEffect, useRef } from 'react';
import { useUnread } from '@/hooks/useUnread';

export const TABS = [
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
  const unreadMessages = useUnread('threads');
  const lastParams = useRef<Record<string, UnknownOutputParams>>({});
  useEffect(() => {
    if (TABS.some(({ name }) => pathname === `/${name}`)) lastParams.current[pathname] = params;
  }, [pathname, params]);

  return TABS.map((tab) => {
    const path = `/${tab.name}`;
    const unread = tab.name === 'messages' ? unreadMessages : 0;
    const active = pathname.startsWith(path);
    const onPress = () => {
      if (router.canDismiss()) router.dismissAll();
      router.navigate({ pathname: path, params: lastParams.current[path] });
    };
    const label = unread ? `${tab.label}, ${unread} unread` : tab.label;
    return {
      ...tab,
      active,
      unread,
      control: { role: 'tab', 'aria-selected': active, label, onPress } as const,
    };
  });
}
