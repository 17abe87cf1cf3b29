import ArrowRight from 'lucide-react-native/icons/arrow-right';
import UserSearch from 'lucide-react-native/icons/user-search';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CardButton } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import type { ResultsPage } from '@/hooks/useTalentSearch';
import { plural } from '@/lib/format';
import { contextOf, filtersOf } from '@/lib/talent/search';
import { colors } from '@/theme';
import type { SearchControl } from '../useSearchRoute';

/** Never a dead end: the smallest changes that do find someone, each with its true count. */
export function NoResults({
  looser,
  search,
  onChange,
}: SearchControl & Pick<ResultsPage, 'looser'>) {
  const { callId, view } = search;
  if (looser.length === 0 && Object.keys(filtersOf(search)).length === 0) {
    return (
      <EmptyState
        icon={Users}
        tone="neutral"
        title="No artists yet"
        message="Artists appear here as soon as they publish a profile."
      />
    );
  }
  if (looser.length === 0) {
    return (
      <EmptyState
        icon={UserSearch}
        title="Nobody matches all of that"
        message="No single change finds anyone, so try starting wider."
      >
        <Button label="Start again" onPress={() => onChange(contextOf)} />
      </EmptyState>
    );
  }
  return (
    <View className="w-full gap-2 pt-2">
      <View className="pb-1">
        <Text variant="heading">Nobody matches all of that</Text>
        <Text className="text-muted">These small changes do find artists.</Text>
      </View>
      {looser.map(({ label, total, search: next }) => (
        <CardButton
          key={label}
          label={`${label}: ${plural(total, 'artist')}`}
          className="min-h-12 flex-row items-center gap-3 py-2"
          onPress={() => onChange({ ...next, callId, view })}
        >
          <Text variant="strong" className="flex-1">
            {label}
          </Text>
          <Text variant="label" className="text-accent-soft">
            {plural(total, 'artist')}
          </Text>
          <ArrowRight size={16} color={colors['accent-soft']} />
        </CardButton>
      ))}
    </View>
  );
}
