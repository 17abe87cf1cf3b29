import type { Notification } from '@callboard/contract';
import * as Linking from 'expo-linking';
import type { PushAlert } from './types';

const ROUTES: Record<Notification['refType'], string> = {
  application: 'applications',
  invite: 'invites',
  slot: 'slots',
  thread: 'messages',
};

/** The route of the record that a notification is about. */
export const recordPath = ({ refType, refId }: Pick<Notification, 'refType' | 'refId'>) =>
  `/${ROUTES[refType]}/${encodeURIComponent(refId)}`;

export const alertFor = (notification: Notification): PushAlert => ({
  id: notification.id,
  text: notification.text,
  url: Linking.createURL(recordPath(notification)),
});
