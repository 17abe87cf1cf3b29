import { useQuery } from '@tanstack/react-query';
import { notifications } from '@/services/notifications';
import { keysOf } from './records';
import { useList } from './useList';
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
