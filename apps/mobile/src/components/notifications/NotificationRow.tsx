import type { Notification } from '@callboard/contract';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Inbox from 'lucide-react-native/icons/inbox';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { markNotificationRead } from '@/hooks/useNotifications';
import { useQuietWrite } from '@/hooks/useWrite';
import { cn } from '@/lib/cn';
import { formatAgo } from '@/lib/format';
import { recordPath } from '@/lib/record-link';
import { tones, type Tone } from '@/theme';

// No green or red: a response may be a yes or a no.
const KINDS: Record<Notification['kind'], { icon: LucideIcon; tone: Tone }> = {
  application: { icon: Inbox, tone: 'accent' },
  invite_response: { icon: MailCheck, tone: 'waiting' },
  slot_response: { icon: CalendarCheck, tone: 'waiting' },
  request_response: { icon: Video, tone: 'waiting' },
  message: { icon: MessageCircle, tone: 'info' },
};

export function NotificationRow({ notification }: { notification: Notification }) {
  const { kind, text, read, createdAt } = notification;
  const { icon: Icon, tone } = KINDS[kind];
  const markRead = useQuietWrite(markNotificationRead);
  const when = formatAgo(createdAt);
  return (
    <Touchable
      label={`${read ? '' : 'Unread: '}${text}, ${when}`}
      className="min-h-14 flex-row items-center gap-3 py-2"
      onPress={() => {
        if (!read) markRead(notification.id);
        router.push(recordPath(notification));
      }}
    >
      <View className={cn('h-10 w-10 items-center justify-center rounded-xl', tones[tone].tint)}>
        <Icon size={18} color={tones[tone].color} />
      </View>
      <View className="flex-1">
        <Text numberOfLines={2} className={cn('text-[14px] leading-5', read && 'text-muted')}>
          {text}
        </Text>
        <Text variant="caption">{when}</Text>
      </View>
      {!read && <View className="h-2 w-2 rounded-full bg-accent" />}
    </Touchable>
  );
}
