import { INVITE_STATUSES, inviteQuery } from '@callboard/contract';
import Send from 'lucide-react-native/icons/send';
import { ArtistRow } from '@/components/ui/ArtistRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips, statusFilters } from '@/components/ui/FilterChips';
import { FindTalentButton } from '@/components/ui/FindTalentButton';
import { ListDetail, usePane } from '@/components/ui/ListDetail';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useInvites } from '@/hooks/useInvites';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { useScopeTitle } from '@/hooks/useScopeTitle';
import { describeInvite } from './invite-text';
import { InviteDetail } from './InviteDetail';

export function InvitesScreen() {
  const filters = useRouteFilters(inviteQuery);
  const { status, callId, answered } = filters;
  const list = useInvites(filters);
  const scope = useScopeTitle(filters);
  const { selectedId, open } = usePane(({ id }) => `/invites/${id}`, list.items.at(0));
  return (
    <ListDetail detail={selectedId && <InviteDetail key={selectedId} id={selectedId} />}>
      <Screen
        eyebrow={scope}
        title={answered ? 'Answered invites' : 'Invites'}
        back="/dashboard"
        scroll={false}
      >
        <FilterChips
          label="Status"
          param="status"
          value={status}
          filters={statusFilters(answered ? ['accepted', 'declined'] : INVITE_STATUSES)}
        />
        <PagedList
          list={list}
          renderItem={({ item }) => (
            <ArtistRow
              artist={item.artist}
              detail={item.callTitle}
              caption={describeInvite(item)}
              trailing={<StatusBadge status={item.status} />}
              spoken={item.status}
              selected={item.id === selectedId}
              onPress={() => open(item)}
            />
          )}
          empty={
            <EmptyState
              icon={Send}
              title={status ? `No ${status} invites` : 'No invites yet'}
              message="Invite artists from search, from a profile or from a shortlist."
            >
              <FindTalentButton callId={callId} />
            </EmptyState>
          }
        />
      </Screen>
    </ListDetail>
  );
}
