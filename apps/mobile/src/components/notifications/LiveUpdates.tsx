import { useQueryClient } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { ContactSheets } from '@/components/contact/ContactSheets';
import { useOnline } from '@/hooks/useOnline';
import { api } from '@/services/api';
import { createRefresher } from '@/services/push/refresher';
import { streamPush } from '@/services/push/stream-push';
import type { PushService } from '@/services/push/types';
import { useChat } from '@/stores/chat';
import { PushBanner } from './PushBanner';
import { useMarkRead } from './useMarkRead';

/** Keeps the lists current, alerts the recruiter, and opens the record behind a tapped alert. */
export function LiveUpdates({ push = streamPush }: { push?: PushService }) {
  const client = useQueryClient();
  const online = useOnline();
  const markRead = useMarkRead();

  useEffect(() => {
    if (!online) return;
    // Pushes come over the stream with or without a stored token, so a failure can wait.
    push
      .register()
      .then((token) => api.put('/me/push-token', { token }))
      .catch(() => undefined);
  }, [push, online]);

  useEffect(() => {
    const refresher = createRefresher(client);
    const stopReceiving = push.onReceive((notification) => {
      refresher.request();
      return notification?.refId !== useChat.getState().threadInSight;
    });
    return () => {
      stopReceiving();
      refresher.stop();
    };
  }, [push, client]);

  useEffect(
    () =>
      push.onOpen(({ id, url }) => {
        markRead(id);
        router.push(`/${Linking.parse(url).path}`);
      }),
    [push, markRead],
  );

  return (
    <>
      <PushBanner />
      <ContactSheets />
    </>
  );
}
