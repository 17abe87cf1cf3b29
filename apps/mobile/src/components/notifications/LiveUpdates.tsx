import { useQueryClient } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { api } from '@/services/api';
import { createRefresher } from '@/services/push/refresher';
import { streamPush } from '@/services/push/stream-push';
import { useChat } from '@/stores/chat';
import { PushBanner } from './PushBanner';
import { useMarkRead } from './useMarkRead';

/** Keeps the lists current, alerts the recruiter, and opens the record behind a tapped alert. */
export function LiveUpdates() {
  const client = useQueryClient();
  const online = useOnline();
  const markRead = useMarkRead();

  useEffect(() => {
    if (!online) return;
    // Pushes come over the stream with or without a stored token, so a failure can wait.
    streamPush
      .register()
      .then((token) => api.put('/me/push-token', { token }))
      .catch(() => undefined);
  }, [online]);

  useEffect(() => {
    const refresher = createRefresher(client);
    const stopReceiving = streamPush.onReceive((notification) => {
      refresher.request();
      return notification?.refId !== useChat.getState().threadInSight;
    });
    return () => {
      stopReceiving();
      refresher.stop();
    };
  }, [client]);

  useEffect(
    () =>
      streamPush.onOpen(({ id, url }) => {
        markRead(id);
        router.push(`/${Linking.parse(url).path}`);
      }),
    [markRead],
  );

  return <PushBanner />;
}
