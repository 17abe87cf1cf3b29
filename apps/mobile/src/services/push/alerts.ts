import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as z from 'zod';
import { onSessionEnd } from '@/stores/session';
import type { Alerts } from './types';

const CHANNEL = 'artist-responses';
const ASKED_KEY = 'callboard.asked-for-notifications';
const carriedAlert = z.object({ id: z.string(), text: z.string(), url: z.string() });

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

onSessionEnd(() => void Notifications.dismissAllNotificationsAsync());

export const alerts: Alerts = {
  showInBackground: true,

  async requestPermission() {
    // Android asks only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: 'Artist responses',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    // Android 13 reports "denied" before it has ever asked, so the app keeps its own note.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain || (await AsyncStorage.getItem(ASKED_KEY))) return;
    await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(ASKED_KEY, 'true');
  },

  async show(alert) {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await Notifications.scheduleNotificationAsync({
      identifier: alert.id,
      content: { title: 'Callboard', body: alert.text, data: { ...alert } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },

  onTap(handler) {
    let lastId: string | undefined;
    const open = (response: Notifications.NotificationResponse | null) => {
      const alert = carriedAlert.safeParse(response?.notification.request.content.data).data;
      // The tap that started the app can come both ways.
      if (!alert || alert.id === lastId) return;
      lastId = alert.id;
      Notifications.clearLastNotificationResponse();
      handler(alert);
    };
    open(Notifications.getLastNotificationResponse());
    const listener = Notifications.addNotificationResponseReceivedListener(open);
    return () => listener.remove();
  },
};
