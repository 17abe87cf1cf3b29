import type { Dashboard } from '@callboard/contract';
import { router, type Href } from 'expo-router';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cn } from '@/lib/cn';
import { formatCount, formatDate, formatDay, plural } from '@/lib/format';
import { Breakdown } from './Funnel';

const BAR_HEIGHT = { least: 3, most: 64 };

function Headline({ figure, words, href }: { figure: string; words: string; href: Href }) {
  return (
    <Touchable
      label={`${figure} ${words}`}
      className="min-h-11 flex-row items-center gap-x-2"
      onPress={() => router.push(href)}
    >
      <Text variant="display" role="none" className="text-[28px]">
        {figure}
      </Text>
      <Text variant="caption" className="flex-1">
        {words}
      </Text>
    </Touchable>
  );
}

const applicationsLink = (from: string, to: string): Href => ({
  pathname: '/applications',
  params: { from, to },
});

export function ApplicationsChart({ days }: { days: Dashboard['applicationDays'] }) {
  const [first, today] = [days[0], days[days.length - 1]];
  const total = days.reduce((sum, { count }) => sum + count, 0);
  const peak = Math.max(1, ...days.map(({ count }) => count));
  // Figures of three digits would run into their neighbours, so then only one bar has its own.
  const busiest = days.find(({ count }) => count === peak);
  return (
    <Card className="pt-3">
      <Headline
        figure={formatCount(total)}
        words={`${total === 1 ? 'application' : 'applications'} in ${days.length} days`}
        href={applicationsLink(first.from, today.to)}
      />
      <View className="-mx-0.5 flex-row">
        {days.map(({ date, from, to, count }) => (
          <Touchable
            key={date}
            label={`${formatDay(date)}, ${plural(count, 'application')}`}
            className="h-[84px] flex-1 items-center justify-end px-0.5"
            onPress={() => router.push(applicationsLink(from, to))}
          >
            {count > 0 && (peak < 100 || date === busiest?.date) && (
              <Text
                variant="caption"
                maxFontSizeMultiplier={1}
                className="w-12 text-center text-[11px]"
              >
                {formatCount(count)}
              </Text>
            )}
            <View
              className={cn(
                'w-full rounded',
                count === 0 ? 'bg-raised' : date === today.date ? 'bg-accent' : 'bg-accent/50',
              )}
              style={{ height: Math.max(BAR_HEIGHT.least, (BAR_HEIGHT.most * count) / peak) }}
            />
          </Touchable>
        ))}
      </View>
      <View className="mt-1.5 flex-row justify-between">
        {[formatDate(first.date), 'Today'].map((end) => (
          <Text key={end} variant="caption" className="text-[11px]">
            {end}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const ANSWERS = [
  { status: 'accepted', label: 'Accepted', fill: 'bg-success' },
  { status: 'declined', label: 'Declined', fill: 'bg-danger' },
  { status: 'sent', label: 'Waiting', fill: 'bg-waiting' },
  { status: 'expired', label: 'Expired', fill: 'bg-muted/50' },
] as const;

export function ReplyRate({ invites }: Pick<Dashboard, 'invites'>) {
  const answered = invites.accepted + invites.declined;
  const total = answered + invites.sent + invites.expired;
  if (total === 0) return null;
  return (
    <Card className="gap-1 pt-3">
      <Headline
        figure={`${Math.round((100 * answered) / total)}%`}
        words={`replied, ${formatCount(answered)} of ${plural(total, 'invite')}`}
        href="/invites?answered=true"
      />
      <Breakdown
        of="invites"
        parts={ANSWERS.map(({ status, ...part }) => ({
          ...part,
          count: invites[status],
          href: `/invites?status=${status}`,
        }))}
      />
    </Card>
  );
}
