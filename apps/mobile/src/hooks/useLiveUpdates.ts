import { useQueryClient } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { savePushToken } from '@/services/account';
import { streamPush } from '@/services/push/stream-push';
import type { ReceiveHandler } from '@/services/push/types';
import { refresh, type Subject } from '@/services/refresh';
import { useChat } from '@/stores/chat';
import { markNotificationRead } from './useNotifications';
import { useOnline } from './useOnline';
import { useQuietWrite } from './useWrite';
import { CANDIDACY } from './write';

function subjectsOf(news: Parameters<ReceiveHandler>[0]): Subject[] {
  if ('refType' in news) return ['notifications', `${news.refType}s`];
  // An artist who hides or returns does so in every record that shows them.
  return news.subjects.includes('artists') ? [...news.subjects, ...CANDIDACY] : news.subjects;
}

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
      streamPush.onReceive((news) => {
        refresh(client, subjectsOf(news));
        return 'refId' in news && news.refId !== useChat.getState().threadInSight;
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
