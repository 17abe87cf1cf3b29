import { requestQuery, REQUEST_STATUSES } from '@callboard/contract';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import { ScrollView, View } from 'react-native';
import { pipelineLink, reviewLink } from '@/components/stage/stages';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips, statusFilters } from '@/components/ui/FilterChips';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { WriteButton } from '@/components/ui/WriteButton';
import { remindArtists, useAnswersSeen, useRequests } from '@/hooks/useRequests';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { useScopeTitle } from '@/hooks/useScopeTitle';
import { useWrite } from '@/hooks/useWrite';
import { formatCount } from '@/lib/format';
import { toast } from '@/stores/toast';
import { AnswerGrid } from './AnswerGrid';
import { REQUEST_LOOKS } from './request-text';

function RemindButton({ callId, waiting }: { callId: string; waiting: number }) {
  const { run, pending } = useWrite(remindArtists, {
    onSuccess: ({ reminded }) =>
      reminded > 0
        ? toast(`${formatCount(reminded)} reminded`, { tone: 'success' })
        : toast('Everyone who can be reached was reminded within the last hour.'),
  });
  return (
    <WriteButton
      label={`Remind ${formatCount(waiting)}`}
      spoken={`Remind the ${formatCount(waiting)} yet to answer`}
      icon={BellRing}
      variant="secondary"
      className="grow md:grow-0"
      loading={pending}
      onPress={() => run(callId)}
    />
  );
}

/** A role's requests: who has answered, and what. */
export function AnswersScreen() {
  const filters = useRouteFilters(requestQuery);
  const { callId, status } = filters;
  const { query, items, first } = useRequests(filters);
  useAnswersSeen(items);
  const counts = first?.counts;
  const chips = statusFilters(REQUEST_STATUSES, counts)
    .filter(({ value, count }) => !value || count || value === status)
    .map((chip) => (chip.value === 'sent' ? { ...chip, label: REQUEST_LOOKS.sent.label } : chip));

  const footer = callId && counts && counts.sent + counts.answered > 0 && (
    <View className="flex-row flex-wrap gap-2 md:justify-end">
      {counts.sent > 0 && <RemindButton callId={callId} waiting={counts.sent} />}
      {counts.answered > 0 && (
        <Button
          label="Review answers"
          icon={Play}
          className="grow md:grow-0"
          onPress={() => router.push(reviewLink({ callId, answered: 'true' }))}
        />
      )}
    </View>
  );
  return (
    <Screen
      eyebrow={useScopeTitle(filters)}
      title="Tapes and answers"
      back={pipelineLink({ callId })}
      scroll={false}
      width="page"
      footer={footer}
    >
      <FilterChips label="Status" param="status" value={status} filters={chips} />
      <ScrollView>
        <View className="gap-3 px-5 pb-6 md:px-10">
          <QueryState query={query}>
            {() =>
              items.length > 0 ? (
                <AnswerGrid requests={items} />
              ) : (
                <EmptyState
                  icon={Video}
                  title={status ? 'Nobody is in this list' : 'Nobody has been asked yet'}
                  message="Select people in the pipeline or in search, and ask for a tape or answers."
                >
                  <Button
                    label="Open the pipeline"
                    onPress={() => router.navigate(pipelineLink({ callId }))}
                  />
                </EmptyState>
              )
            }
          </QueryState>
          {query.hasNextPage && (
            <Button
              label="Show more"
              variant="secondary"
              loading={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}
