import type { Slot } from '@callboard/contract';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { nameOf } from '@/components/ui/ArtistRow';
import { Avatar } from '@/components/ui/Headshot';
import { statusTone } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDateTime, formatDay, formatTime } from '@/lib/format';
import { tones } from '@/theme';

export function AgendaRow({ slot: { id, start, artist, callTitle, status } }: { slot: Slot }) {
  const Icon = status === 'confirmed' ? CircleCheck : Clock;
  const isNear = dayjs(start).isBefore(dayjs().add(1, 'day').endOf('day'));
  return (
    <Touchable
      label={[formatDateTime(start), nameOf(artist), callTitle, status].join(', ')}
      className="flex-row items-center gap-2.5 py-2.5"
      onPress={() => router.push(`/slots/${id}`)}
    >
      <View className="min-w-[66px]">
        <Text variant="caption" className="text-[12px]">
          {isNear ? formatDay(start) : dayjs(start).format('ddd D')}
        </Text>
        <Text variant="label">{formatTime(start)}</Text>
      </View>
      <Avatar name={artist?.stageName ?? ''} url={artist?.photoUrl} size={36} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1} className="text-[14px] leading-5">
          {nameOf(artist)}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {callTitle}
        </Text>
      </View>
      <Icon size={18} color={tones[statusTone(status)].color} />
    </Touchable>
  );
}
