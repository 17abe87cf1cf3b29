import { useQuietWrite } from '@/hooks/useQuietWrite';
import { notifications } from '@/services/workflow';

export const useMarkRead = () =>
  useQuietWrite((id: string) => notifications.change(id, { read: true }));
