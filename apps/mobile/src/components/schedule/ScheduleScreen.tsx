import { slotQuery, type SlotQuery } from '@callboard/contract';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { ContactSomeone } from '@/components/contact/ContactSomeone';
import { runningOrderLink } from '@/components/contact/slot-text';
import { FilterChips } from '@/components/ui/FilterChips';
import { IconButton } from '@/components/ui/IconButton';
import { ListDetail, usePane } from '@/components/ui/ListDetail';
import { Screen } from '@/components/ui/Screen';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { Filters } from '@/hooks/useList';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { useScopeTitle } from '@/hooks/useScopeTitle';
import { useSlots } from '@/hooks/useSlots';
import { SlotDetail } from './SlotDetail';
import { SlotList } from './SlotList';
import { Week } from './Week';

type SlotFilters = Filters<SlotQuery>;

const LISTS: { value: string; label: string; empty: string; filters: SlotFilters }[] = [
  {
    value: 'future',
    label: 'All ahead',
    empty: 'Nothing scheduled',
    filters: { when: 'future', withoutCancelled: 'true' },
  },
  {
    value: 'upcoming',
    label: 'Next 7 days',
    empty: 'Nothing in the next 7 days',
    filters: { when: 'upcoming' },
  },
  {
    value: 'past',
    label: 'Past',
    empty: 'No past slots',
    filters: { when: 'past', withoutCancelled: 'true' },
  },
  {
    value: 'cancelled',
    label: 'Cancelled',
    empty: 'Nothing cancelled',
    filters: { status: 'cancelled' },
  },
];
const WEEK = { value: 'week', label: 'Week' };

interface Props {
  scope: SlotFilters;
  back?: Href;
}

function Frame({ scope, back, view, children }: Props & { view: string; children: ReactNode }) {
  const { split } = useBreakpoint();
  return (
    <Screen
      eyebrow={useScopeTitle(scope)}
      title="Schedule"
      back={back}
      scroll={false}
      width="page"
      actions={
        <>
          <IconButton
            icon={ListOrdered}
            label="Today’s running order"
            variant="raised"
            onPress={() => router.push(runningOrderLink())}
          />
          <ContactSomeone label="New slot" action="schedule" callId={scope.callId} />
        </>
      }
    >
      <FilterChips
        label="Period"
        param="when"
        value={view}
        filters={split ? [WEEK, ...LISTS] : LISTS}
      />
      {children}
    </Screen>
  );
}

function Listed({ period, ...frame }: Props & { period: (typeof LISTS)[number] }) {
  const list = useSlots({ ...frame.scope, ...period.filters });
  const { selectedId, open } = usePane(({ id }) => `/slots/${id}`, list.items.at(0));
  return (
    <ListDetail detail={selectedId && <SlotDetail key={selectedId} id={selectedId} />}>
      <Frame {...frame} view={period.value}>
        <SlotList {...{ list, selectedId }} empty={period.empty} onOpen={open} />
      </Frame>
    </ListDetail>
  );
}

const scopeQuery = slotQuery.omit({ when: true });

/** The Schedule tab, as a week where there is room. With `back` it is the pushed list of one call's slots. */
export function ScheduleScreen({ back }: { back?: Href }) {
  const scope = useRouteFilters(scopeQuery);
  const { split } = useBreakpoint();
  const { when = back ? 'future' : WEEK.value } = useLocalSearchParams<{ when?: string }>();
  if (split && when === WEEK.value) {
    return (
      <Frame {...{ scope, back }} view={when}>
        <Week filters={scope} />
      </Frame>
    );
  }
  return (
    <Listed {...{ scope, back }} period={LISTS.find(({ value }) => value === when) ?? LISTS[0]} />
  );
}
