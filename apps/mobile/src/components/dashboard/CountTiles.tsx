import type { DashboardCounts } from '@callboard/contract';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Inbox from 'lucide-react-native/icons/inbox';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Send from 'lucide-react-native/icons/send';
import { useWindowDimensions, View } from 'react-native';
import { CardButton } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import { formatCount } from '@/lib/format';

export const UPCOMING_SLOTS = '/schedule?when=upcoming';

/** On a narrower screen, the icons give way to the figures. */
const WIDTH_PER_DIGIT = 76;

const TILES = [
  {
    count: 'openCalls',
    label: 'Open calls',
    icon: Megaphone,
    tone: 'info',
    href: '/calls?status=published',
  },
  {
    count: 'newApplications',
    label: 'New applications',
    icon: Inbox,
    tone: 'accent',
    href: '/applications?status=new',
  },
  {
    count: 'pendingInvites',
    label: 'Pending invites',
    icon: Send,
    tone: 'waiting',
    href: '/invites?status=sent',
  },
  {
    count: 'upcomingSlots',
    label: 'Upcoming slots',
    icon: CalendarDays,
    tone: 'success',
    href: UPCOMING_SLOTS,
  },
] as const;

export function CountTiles({ counts }: { counts: DashboardCounts }) {
  const { width, fontScale } = useWindowDimensions();
  const digits = String(Math.max(...Object.values(counts))).length;
  const hasRoom = width >= digits * WIDTH_PER_DIGIT * fontScale;
  return (
    <View className="flex-row flex-wrap gap-2 lg:gap-4">
      {TILES.map(({ count, label, icon, tone, href }) => (
        <CardButton
          key={count}
          label={`${label}, ${formatCount(counts[count])}`}
          className="grow basis-[45%] flex-row items-start bg-card/80 p-3.5 md:basis-[20%] lg:p-5"
          onPress={() => router.navigate(href)}
        >
          <View className="flex-1">
            <Text
              variant="display"
              role="none"
              numberOfLines={1}
              className="text-[28px] leading-[36px] lg:text-[34px] lg:leading-[42px]"
            >
              {formatCount(counts[count])}
            </Text>
            <Text variant="caption" className={cn(hasRoom && '-mr-9')}>
              {label}
            </Text>
          </View>
          {hasRoom && <IconTile icon={icon} tone={tone} className="h-9 w-9 lg:h-11 lg:w-11" />}
        </CardButton>
      ))}
    </View>
  );
}
