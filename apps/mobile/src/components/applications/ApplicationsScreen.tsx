import { APPLICATION_STATUSES, applicationQuery } from '@callboard/contract';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Inbox from 'lucide-react-native/icons/inbox';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { Suspense, useState } from 'react';
import { applicantsReviewLink } from '@/components/stage/stages';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/ChoiceField';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips, statusFilters } from '@/components/ui/FilterChips';
import { FindTalentButton } from '@/components/ui/FindTalentButton';
import { ListDetail, usePane } from '@/components/ui/ListDetail';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useApplications } from '@/hooks/useApplications';
import { useDistanceOrigin } from '@/hooks/useArtist';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { useScopeTitle } from '@/hooks/useScopeTitle';
import { formatDate, formatDay } from '@/lib/format';
import { dotted } from '@/lib/talent/labels';
import { ApplicantRow } from './ApplicantRow';
import { ApplicationDetail } from './ApplicationDetail';
import { useDecision } from './useDecision';

const SORTS = { newest: 'Newest', distance: 'Distance' };
const SORT_OPTIONS = Object.entries(SORTS).map(([value, label]) => ({ value, label }));

function SortButton({ sort }: { sort: keyof typeof SORTS }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label={SORTS[sort]}
        spoken={`Sort by: ${SORTS[sort]}`}
        icon={ArrowUpDown}
        variant="secondary"
        size="sm"
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        open={open}
        title="Sort by"
        options={SORT_OPTIONS}
        value={sort}
        onChange={(value) => router.setParams({ sort: value })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

function Hint({ callId }: { callId: string | undefined }) {
  const { origin } = useDistanceOrigin({ callId });
  const from = (callId && origin.city) || 'each call';
  return (
    <Text variant="caption" className="pb-3">
      Swipe to shortlist or reject. Distances from {from}.
    </Text>
  );
}

const describePeriod = (from: string, to: string | undefined) =>
  to && dayjs(to).diff(from, 'day') <= 1 ? formatDay(from) : `Since ${formatDate(from)}`;

export function ApplicationsScreen() {
  const filters = useRouteFilters(applicationQuery);
  const { status, callId, sort, from, to } = filters;
  const list = useApplications(filters);
  // The chips keep their counts while another status loads.
  const counts = list.first?.counts;
  const [lastCounts, setLastCounts] = useState(counts);
  if (counts && counts !== lastCounts) setLastCounts(counts);
  const scope = useScopeTitle(filters);
  const decide = useDecision();
  // Opening an application marks it viewed, so none opens by itself.
  const { selectedId, open } = usePane(({ id }) => `/applications/${id}`);
  const hasRows = list.items.length > 0;
  return (
    <ListDetail
      detail={selectedId && <ApplicationDetail key={selectedId} id={selectedId} />}
      prompt={{ title: 'Choose an applicant', message: 'Their profile and cover note open here.' }}
    >
      <Screen
        eyebrow={dotted(scope, from && describePeriod(from, to))}
        title="Applications"
        back={callId ? `/calls/${callId}` : '/dashboard'}
        scroll={false}
        actions={<SortButton sort={sort} />}
        footer={
          lastCounts &&
          lastCounts.new + lastCounts.viewed > 0 && (
            <Button
              label="Review one at a time"
              icon={ScanFace}
              onPress={() => router.push(applicantsReviewLink(filters))}
            />
          )
        }
      >
        <FilterChips
          label="Status"
          param="status"
          value={status}
          filters={statusFilters(APPLICATION_STATUSES, lastCounts)}
        />
        <Suspense fallback={<Spinner />}>
          <PagedList
            key={`${status} ${sort}`}
            list={list}
            ListHeaderComponent={hasRows ? <Hint callId={callId} /> : null}
            renderItem={({ item }) => (
              <ApplicantRow
                application={item}
                withCall={!callId}
                selected={item.id === selectedId}
                decide={decide}
                onPress={() => open(item)}
              />
            )}
            empty={
              <EmptyState
                icon={Inbox}
                title={status ? `No ${status} applications` : 'No applications yet'}
                message="They arrive here as artists apply. You can also invite artists yourself."
              >
                <FindTalentButton callId={callId} variant="secondary" />
              </EmptyState>
            }
          />
        </Suspense>
      </Screen>
    </ListDetail>
  );
}
