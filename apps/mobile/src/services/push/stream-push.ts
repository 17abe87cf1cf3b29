import { notification as notificationSchema, STREAM_EVENTS } from '@callboard/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomId } from '@/lib/random-id';
import { fetchMe } from '../account';
import { alertFor } from './alert-for';
import { alerts } from './alerts';
import { createEventStream } from './event-stream';
import type { PushService } from './types';

const TOKEN_KEY = 'callboard.installation';

/** Push without a vendor: the API streams to the running app, which raises the alert itself. */
export const streamPush: PushService = {
  async register() {
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomId();
    await AsyncStorage.setItem(TOKEN_KEY, token);
    await alerts.requestPermission();
    return token;
  },

  onReceive(handler) {
    const stream = createEventStream({
      // This meets the same 401, which ends the session and says why.
      onSignedOut: () => void fetchMe().catch(() => undefined),
      onEvent({ event, data }) {
        if (event === STREAM_EVENTS.refresh) handler(JSON.parse(data));
        if (event !== STREAM_EVENTS.push) return;
        const notification = notificationSchema.parse(JSON.parse(data));
        if (handler(notification) && !notification.read) void alerts.show(alertFor(notification));
      },
    });
    // A connection rarely survives the background, and a hidden tab should not hold one of the
    // browser's six.
    const reconnect = () => {
      const wanted = focusManager.isFocused() || alerts.showInBackground;
      if (wanted && onlineManager.isOnline()) stream.start();
      else stream.stop();
    };
    const stops = [
      onlineManager.subscribe(reconnect),
      focusManager.subscribe(reconnect),
      stream.stop,
    ];
    reconnect();
    return () => stops.forEach((stop) => stop());
  },

  onOpen: alerts.onTap,
};
