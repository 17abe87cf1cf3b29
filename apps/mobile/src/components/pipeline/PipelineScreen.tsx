import { pipelineQuery } from '@callboard/contract';
import { router } from 'expo-router';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { SelectMany } from '@/components/selection/SelectMany';
import { reviewLink, stagesName } from '@/components/stage/stages';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useCall } from '@/hooks/useCalls';
import { firstRows } from '@/hooks/usePagedQuery';
import { useBoard, usePipeline, type PipelineFilters } from '@/hooks/usePipeline';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { useListedSelection } from '@/hooks/useSelection';
import { plural } from '@/lib/format';
import { Board } from './Board';
import { findTalentFor, PIPELINE_ACTIONS } from './pipeline-actions';
import { PipelineCard } from './PipelineCard';
import { PipelineControls } from './PipelineControls';
import { PipelineSelection } from './PipelineSelection';

const CARD_WIDTH = 340;
const CARD_MARGIN = 4;
const change = (filters: PipelineFilters) => router.setParams(filters);

function Nobody({ callId, stage, rating }: PipelineFilters) {
  return (
    <EmptyState
      icon={Users}
      title={
        rating ? 'Nobody with this rating' : stage ? 'Nobody at this stage' : 'Nobody in play yet'
      }
      message="Artists appear here when they apply, or when you shortlist or invite them."
    >
      <Button label="Find talent" onPress={() => findTalentFor({ callId })} />
    </EmptyState>
  );
}

export function PipelineScreen() {
  const filters = useRouteFilters(pipelineQuery);
  const { wide, width, gutter } = useBreakpoint();
  const inColumns = wide && !filters.stage;
  const list = usePipeline(filters, !inColumns);
  const board = useBoard(filters, inColumns);
  const selection = useListedSelection(
    (inColumns && board.data?.items) || list.items,
    JSON.stringify({ ...filters, sort: undefined }),
  );
  const call = useCall(filters.callId).data;
  const total = list.query.isPlaceholderData ? 0 : (list.first?.total ?? 0);
  const columns = Math.max(1, Math.floor((width - 2 * gutter) / CARD_WIDTH));

  const selectFirst = async (count: number) =>
    selection.add((await firstRows(list.query, count)).filter(({ artist }) => artist));

  return (
    <Screen
      eyebrow={filters.stage && 'Pipeline'}
      title={filters.stage ? stagesName(filters.stage) : 'Pipeline'}
      back="/dashboard"
      width="full"
      scroll={false}
      actions={
        <>
          <Button
            label="Review"
            spoken="Review one at a time"
            icon={ScanFace}
            size="sm"
            onPress={() => router.push(reviewLink(filters))}
          />
          <ActionMenu
            title="Pipeline options"
            actions={PIPELINE_ACTIONS}
            subject={{ filters, projectId: filters.projectId ?? call?.projectId }}
          />
        </>
      }
    >
      <PipelineControls
        filters={filters}
        counts={(inColumns ? board.data : list.first)?.counts}
        inColumns={inColumns}
        onChange={change}
      />
      <View className="flex-1">
        {inColumns ? (
          <QueryState query={board}>
            {(data) =>
              data.items.length === 0 ? (
                <Nobody {...filters} />
              ) : (
                <Board {...data} selection={selection} onOpenStage={(stage) => change({ stage })} />
              )
            }
          </QueryState>
        ) : (
          <PagedList
            // A new order starts a new list, or recycled rows would be read out in the old one.
            key={JSON.stringify([filters, columns, list.query.isPlaceholderData])}
            list={list}
            numColumns={columns}
            extraData={selection}
            ItemSeparatorComponent={null}
            ListHeaderComponent={
              <View className="-mr-1.5 flex-row items-center pl-1">
                {total > 1 && (
                  <Text variant="caption" className="grow">
                    {plural(total, 'candidate')}
                  </Text>
                )}
                <SelectMany total={total} selectFirst={selectFirst} />
              </View>
            }
            contentContainerStyle={{ paddingHorizontal: gutter - CARD_MARGIN }}
            renderItem={({ item }) => (
              <View style={{ padding: CARD_MARGIN }}>
                <PipelineCard
                  row={item}
                  selected={selection.has(item.id)}
                  onToggle={selection.toggle}
                />
              </View>
            )}
            empty={<Nobody {...filters} />}
          />
        )}
      </View>
      <PipelineSelection selection={selection} />
    </Screen>
  );
}
