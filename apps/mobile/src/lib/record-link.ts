import type { Notification } from '@callboard/contract';

const ROUTES: Record<Notification['refType'], string> = {
  application: 'applications',
  invite: 'invites',
  request: 'requests',
  slot: 'slots',
  thread: 'messages',
};

/** The route of the record that a notification is about. */
export const recordPath = ({ refType, refId }: Pick<Notification, 'refType' | 'refId'>) =>
  `/${ROUTES[refType]}/${encodeURIComponent(refId)}`;
