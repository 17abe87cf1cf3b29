import type { Notification } from '@callboard/contract';
import { alertFor } from '@/services/push/alert-for';
import type { OpenHandler, PushService, ReceiveHandler } from '@/services/push/types';

/** A PushService whose events a test emits, with no stream and no device. */
export function createSimulatedPush(token = 'simulated-token') {
  const receivers = new Set<ReceiveHandler>();
  const openers = new Set<OpenHandler>();
  const subscribeTo =
    <Handler>(handlers: Set<Handler>) =>
    (handler: Handler) => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    };
  const service: PushService = {
    register: async () => token,
    onReceive: subscribeTo(receivers),
    onOpen: subscribeTo(openers),
  };
  return {
    ...service,
    /** Returns whether the app wanted an alert. */
    deliver: (notification: Notification) =>
      [...receivers].map((receive) => receive(notification)).includes(true),
    tap: (notification: Notification) => openers.forEach((open) => open(alertFor(notification))),
  };
}
