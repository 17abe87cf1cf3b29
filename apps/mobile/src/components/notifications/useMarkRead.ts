import type { Notification } from '@callboard/contract';
import { useQuietWrite } from '@/hooks/useQuietWrite';
import { notifications } from '@/services/workflow';

export function useMarkRead() {
  const markRead = useQuietWrite((id: string) => notifications.change(id, { read: true }));
  return (notification: Notification) => {
    if (!notification.read) markRead(notification.id);
  };
}
