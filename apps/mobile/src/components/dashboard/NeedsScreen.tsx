import { NEED_KINDS, needsQuery, type NeedKind } from '@callboard/contract';
import { router, useLocalSearchParams } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { View } from 'react-native';
import { totalOf } from '@/components/pipeline/stages';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useNeeds } from '@/hooks/useDashboard';
import { NeedRow, NEEDS } from './NeedRow';

const Line = () => <View className="h-px bg-line" />;
const show = (kind?: NeedKind) => router.setParams({ kind });

export function NeedsScreen() {
  const kind = needsQuery.shape.kind.safeParse(useLocalSearchParams().kind).data;
  const list = useNeeds(kind);
  const counts = list.first?.counts;
  return (
    <Screen title="Needs you" back="/dashboard" scroll={false}>
      <View role="radiogroup" aria-label="Kind" className="px-5 pb-2 md:px-10">
        <ChipRow scroll>
          <Chip
            role="radio"
            label="All"
            count={counts && totalOf(counts)}
            selected={!kind}
            onPress={() => show()}
          />
          {NEED_KINDS.filter((each) => counts?.[each] || each === kind).map((each) => (
            <Chip
              key={each}
              role="radio"
              label={NEEDS[each].group}
              count={counts?.[each]}
              selected={each === kind}
              onPress={() => show(each)}
            />
          ))}
        </ChipRow>
      </View>
      <PagedList
        list={list}
        ItemSeparatorComponent={Line}
        renderItem={({ item }) => <NeedRow need={item} />}
        empty={
          <EmptyState
            icon={CheckCheck}
            tone="success"
            title="All caught up"
            message="Replies, acceptances and deadlines appear here as they come."
          />
        }
      />
    </Screen>
  );
}
