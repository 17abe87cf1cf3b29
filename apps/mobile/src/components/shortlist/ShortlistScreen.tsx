import { shortlistQuery, type CastingCall, type ShortlistEntry } from '@callboard/contract';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { RecordProfile } from '@/components/artist/RecordProfile';
import { EmptyState } from '@/components/ui/EmptyState';
import { Passage } from '@/components/ui/Facts';
import { FilterChips } from '@/components/ui/FilterChips';
import { FindTalentButton } from '@/components/ui/FindTalentButton';
import { ListDetail, usePane } from '@/components/ui/ListDetail';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useAllCalls, useCall } from '@/hooks/useCalls';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { useScopeTitle } from '@/hooks/useScopeTitle';
import { useShortlist } from '@/hooks/useShortlist';
import { artistLink } from '@/lib/talent/links';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';

const roleFilters = (roles: CastingCall[]) => [
  { value: undefined, label: 'All roles' },
  ...roles.map(({ id, title }) => ({ value: id, label: title })),
];

export function ShortlistScreen() {
  const filters = useRouteFilters(shortlistQuery);
  const { callId } = filters;
  const callsProjectId = useCall(callId).data?.projectId;
  const projectId = filters.projectId ?? callsProjectId;
  const scope = useScopeTitle(filters);
  const allCalls = useAllCalls().data ?? [];
  const rolesIn = (id: string | undefined) => allCalls.filter((call) => call.projectId === id);
  const list = useShortlist(filters);
  const [editing, setEditing] = useState<ShortlistEntry>();

  /** The role that contacting this artist is about, where that is clear. */
  const roleOf = ({ callIds }: ShortlistEntry) =>
    callId ?? (callIds.length === 1 ? callIds[0] : undefined);
  const { selectedId, open } = usePane(
    (entry: ShortlistEntry) => artistLink(entry.artistId, { callId: roleOf(entry) }),
    list.items.find(({ artist }) => artist),
  );
  const selected = list.items.find(({ id }) => id === selectedId);

  return (
    <ListDetail
      prompt={
        list.items.length > 0 && { title: 'Choose an artist', message: 'Their profile opens here.' }
      }
      detail={
        selected?.artist && (
          <RecordProfile
            key={selected.id}
            title="Artist profile"
            artistId={selected.artistId}
            artist={selected.artist}
            callId={roleOf(selected)}
          >
            <Passage label="Private note" text={selected.note} />
          </RecordProfile>
        )
      }
    >
      <Screen
        eyebrow={scope}
        title="Shortlist"
        back={projectId ? `/projects/${projectId}` : '/projects'}
        scroll={false}
      >
        {filters.projectId && rolesIn(projectId).length > 0 && (
          <FilterChips
            label="Role"
            param="callId"
            value={callId}
            filters={roleFilters(rolesIn(projectId))}
          />
        )}
        <PagedList
          list={list}
          renderItem={({ item }) => (
            <EntryRow
              entry={item}
              callId={roleOf(item)}
              selected={item === selected}
              onOpen={() => open(item)}
              onEdit={() => setEditing(item)}
            />
          )}
          empty={
            <EmptyState
              icon={Star}
              title={callId ? 'Nobody for this role yet' : 'Nobody shortlisted yet'}
              message="Shortlist artists from search, or swipe right on an applicant."
            >
              <FindTalentButton callId={callId} />
            </EmptyState>
          }
        />
        {editing && (
          <EntrySheet
            entry={editing}
            roles={rolesIn(editing.projectId)}
            onClose={() => setEditing(undefined)}
          />
        )}
      </Screen>
    </ListDetail>
  );
}
