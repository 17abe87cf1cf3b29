import type { Notification, Refresh } from '@callboard/contract';

/** A notification as the device shows it. `url` is the deep link to its record. */
export interface PushAlert {
  id: string;
  text: string;
  url: string;
}

/**
 * Gets a notification, or word of which records changed. It returns whether the recruiter should
 * be alerted.
 */
export type ReceiveHandler = (news: Notification | Pick<Refresh, 'subjects'>) => boolean;
export type OpenHandler = (alert: PushAlert) => void;

/** `onReceive` and `onOpen` return the function that unsubscribes. */
export interface PushService {
  /** Asks for permission to alert, and gives this installation's token whatever the answer. */
  register(): Promise<string>;
  onReceive(handler: ReceiveHandler): () => void;
  /** Also reports the tap that started the app. */
  onOpen(handler: OpenHandler): () => void;
}

/** How a platform shows a push. */
export interface Alerts {
  /** Whether an alert can be seen while the app is not in front. */
  showInBackground: boolean;
  requestPermission(): Promise<void>;
  show(alert: PushAlert): Promise<void>;
  onTap: PushService['onOpen'];
}
