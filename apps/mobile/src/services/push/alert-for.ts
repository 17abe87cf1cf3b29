import type { Notification } from '@callboard/contract';
import * as Linking from 'expo-linking';
import { recordPath } from '@/lib/record-link';
import type { PushAlert } from './types';

export const alertFor = (notification: Notification): PushAlert => ({
  id: notification.id,
  text: notification.text,
  url: Linking.createURL(recordPath(notification)),
});
