import type { OpenCall } from '@callboard/contract';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { View, type ViewProps } from 'react-native';
import { pipelineLink } from '@/components/stage/stages';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { categoryIcon } from '@/components/ui/category-icons';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cn } from '@/lib/cn';
import { plural } from '@/lib/format';
import { talentLinkForCall } from '@/lib/talent/links';
import { Funnel } from './Funnel';
import { timeLeft } from './time-left';

export function CallCard({ call, className, ...props }: ViewProps & { call: OpenCall }) {
  const { id, title, projectTitle, openings, closesAt, funnel } = call;
  const left = `${timeLeft(closesAt)} left`;
  const isClosing = dayjs(closesAt).diff(undefined, 'day') < 3;
  return (
    <Card className={cn('gap-3.5', className)} {...props}>
      <Touchable
        label={[title, projectTitle, plural(openings, 'opening'), left].join(', ')}
        className="flex-row items-center gap-3"
        onPress={() => router.push(`/calls/${id}`)}
      >
        <View className="flex-1">
          <Text variant="eyebrow" numberOfLines={1} className="tracking-[1px]">
            {projectTitle}
          </Text>
          <Text variant="heading" role="none" numberOfLines={1} className="text-[17px]">
            {title}
          </Text>
          <Text variant="caption">
            {plural(openings, 'opening')} ·{' '}
            <Text variant="caption" className={cn(isClosing && 'text-waiting')}>
              {left}
            </Text>
          </Text>
        </View>
        <IconTile icon={categoryIcon(call.categoryId)} tone="neutral" />
      </Touchable>
      <Funnel counts={funnel} of={title} callId={id} />
      <View className="flex-row gap-2">
        <Button
          label="Find talent"
          spoken={`Find talent for this role: ${title}`}
          icon={Search}
          variant="ghost"
          size="sm"
          className="flex-1 border border-accent/20 bg-accent/15"
          onPress={() => router.navigate(talentLinkForCall(id))}
        />
        <Button
          label="Pipeline"
          spoken={`Pipeline: ${title}`}
          variant="secondary"
          size="sm"
          className="flex-1"
          onPress={() => router.push(pipelineLink({ callId: id }))}
        />
      </View>
    </Card>
  );
}
