import { useQueryClient } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { savePushToken } from '@/services/account';
import { streamPush } from '@/services/push/stream-push';
import { refresh, SUBJECTS } from '@/services/refresh';
import { useChat } from '@/stores/chat';
import { markNotificationRead } from './useNotifications';
import { useOnline } from './useOnline';
import { useQuietWrite } from './useWrite';

/** Keeps the lists current, alerts the recruiter, and opens the record behind a tapped alert. */
export function useLiveUpdates() {
  const client = useQueryClient();
  const online = useOnline();
  const markRead = useQuietWrite(markNotificationRead);

  useEffect(() => {
    if (!online) return;
    // Pushes come over the stream with or without a stored token, so a failure can wait.
    streamPush
      .register()
      .then(savePushToken)
      .catch(() => undefined);
  }, [online]);

  useEffect(
    () =>
      streamPush.onReceive((notification) => {
        refresh(client, SUBJECTS);
        return notification?.refId !== useChat.getState().threadInSight;
      }),
    [client],
  );

  useEffect(
    () =>
      streamPush.onOpen(({ id, url }) => {
        markRead(id);
        router.push(`/${Linking.parse(url).path}`);
      }),
    [markRead],
  );
}
