import { slotQuery } from '@callboard/contract';
import type { Href } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { ContactSomeone } from '@/components/contact/ContactSomeone';
import { formatSpan, SLOT_TYPE_NAMES } from '@/components/contact/slot-text';
import { ArtistRow } from '@/components/ui/ArtistRow';
import { DayHeading } from '@/components/ui/DayHeading';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { ListDetail, usePane } from '@/components/ui/ListDetail';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { useScopeTitle } from '@/hooks/useScopeTitle';
import { useSlots } from '@/hooks/useSlots';
import { SlotDetail } from './SlotDetail';

const PERIODS = {
  future: { label: 'All ahead', empty: 'Nothing scheduled' },
  upcoming: { label: 'Next 7 days', empty: 'Nothing in the next 7 days' },
  past: { label: 'Past', empty: 'No past slots' },
};
const PERIOD_FILTERS = Object.entries(PERIODS).map(([value, { label }]) => ({ value, label }));

/** The Schedule tab. With `back` it is the pushed list of one call's slots. */
export function ScheduleScreen({ back }: { back?: Href }) {
  const { when = 'future', ...filters } = useRouteFilters(slotQuery);
  const list = useSlots({ ...filters, when });
  const scope = useScopeTitle(filters);
  const { selectedId, open } = usePane(({ id }) => `/slots/${id}`, list.items.at(0));
  return (
    <ListDetail detail={selectedId && <SlotDetail key={selectedId} id={selectedId} />}>
      <Screen
        eyebrow={scope}
        title="Schedule"
        back={back}
        scroll={false}
        actions={<ContactSomeone label="New slot" action="schedule" callId={filters.callId} />}
      >
        <FilterChips label="Period" param="when" value={when} filters={PERIOD_FILTERS} />
        <PagedList
          list={list}
          renderItem={({ item, index }) => (
            <>
              <DayHeading date={item.start} previous={list.items[index - 1]?.start} />
              <ArtistRow
                artist={item.artist}
                detail={`${formatSpan(item)} · ${SLOT_TYPE_NAMES[item.type]}`}
                caption={item.callTitle}
                trailing={<StatusBadge status={item.status} />}
                spoken={item.status}
                selected={item.id === selectedId}
                onPress={() => open(item)}
              />
            </>
          )}
          empty={
            <EmptyState
              icon={CalendarDays}
              title={PERIODS[when].empty}
              message="Propose an audition or an interview with New slot, or from an artist’s profile."
            />
          }
        />
      </Screen>
    </ListDetail>
  );
}
