import { pipelineQuery } from '@callboard/contract';
import { router } from 'expo-router';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { reviewLink, stagesName } from '@/components/stage/stages';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useCall } from '@/hooks/useCalls';
import { useBoard, usePipeline, type PipelineFilters } from '@/hooks/usePipeline';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { useListedSelection } from '@/hooks/useSelection';
import { Board } from './Board';
import { findTalentFor, PIPELINE_ACTIONS } from './pipeline-actions';
import { PipelineCard } from './PipelineCard';
import { PipelineControls } from './PipelineControls';
import { PipelineSelection } from './PipelineSelection';

const CARD_WIDTH = 340;
const CARD_MARGIN = 4;
const change = (filters: PipelineFilters) => router.setParams(filters);

function Nobody({ callId, stage }: PipelineFilters) {
  return (
    <EmptyState
      icon={Users}
      title={stage ? 'Nobody at this stage' : 'Nobody in play yet'}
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
  const shown = inColumns ? [] : list.items.filter(({ artist }) => artist);
  const columns = Math.max(1, Math.floor((width - 2 * gutter) / CARD_WIDTH));

  return (
    <Screen
      eyebrow={filters.stage && 'Pipeline'}
      title={filters.stage ? stagesName(filters.stage) : 'Pipeline'}
      back="/dashboard"
      width="full"
      scroll={false}
      actions={
        <>
          {shown.some(({ id }) => !selection.has(id)) && (
            <Button
              label={list.query.hasNextPage ? `Select ${shown.length}` : 'Select all'}
              variant="ghost"
              size="sm"
              disabled={list.query.isPlaceholderData}
              onPress={() => selection.add(shown)}
            />
          )}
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
        counts={list.first?.counts}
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
