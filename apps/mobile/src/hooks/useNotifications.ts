import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { notifications } from '@/services/notifications';
import { keysOf } from './records';
import { useInSight } from './useInSight';
import { useList } from './useList';
import { useQuietWrite } from './useWrite';
import { defineWrite } from './write';

const keys = keysOf('notifications');

export const useNotifications = () =>
  useList({ queryKey: keys.list({}), fetch: notifications.list });

export const useUnreadNotifications = () =>
  useQuery({
    queryKey: keys.other('unread'),
    queryFn: async () => (await notifications.list({ pageSize: 1 })).unread,
    meta: { offline: 'account' },
  }).data ?? 0;

const touches = ['notifications'] as const;

export const markNotificationRead = defineWrite({ send: notifications.markRead, touches });
export const markAllNotificationsRead = defineWrite({ send: notifications.markAllRead, touches });
const markReadAbout = defineWrite({ send: notifications.markReadAbout, touches });

/** A record in sight has been seen, by whichever path it was opened, and so has its news. */
export function useSeen(recordId: string) {
  const unread = useUnreadNotifications();
  const inSight = useInSight();
  const markRead = useQuietWrite(markReadAbout);
  useEffect(() => {
    if (inSight && unread > 0) markRead(recordId);
  }, [recordId, inSight, unread, markRead]);
}
