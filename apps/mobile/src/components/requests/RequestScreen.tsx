import { candidateIdOf, type ArtistRequest } from '@callboard/contract';
import { router } from 'expo-router';
import Table from 'lucide-react-native/icons/table';
import { answersLink, candidateLink } from '@/components/stage/stages';
import { ArtistRow } from '@/components/ui/ArtistRow';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useArtistSummary } from '@/hooks/useArtistSummary';
import { useAnswersSeen, useRequest } from '@/hooks/useRequests';
import { artistLink } from '@/lib/talent/links';
import { RequestCard } from './RequestCard';

function RequestView({ request }: { request: ArtistRequest }) {
  const { artist, artistId, callId, callTitle, status } = request;
  const summaryOf = useArtistSummary();
  useAnswersSeen([request]);
  // A cancelled request may have been all that made them a candidate.
  const person =
    status === 'cancelled'
      ? artistLink(artistId, { callId })
      : candidateLink(candidateIdOf(callId, artistId));
  return (
    <Screen eyebrow={callTitle} title="Request" back={answersLink(callId)} width="form">
      <ArtistRow
        artist={artist}
        detail={summaryOf(artist)}
        onPress={artist ? () => router.push(person) : undefined}
      />
      <RequestCard request={request} />
      <Card className="py-1">
        <LinkRow icon={Table} label="Everyone’s answers" href={answersLink(callId)} />
      </Card>
    </Screen>
  );
}

export function RequestScreen({ id }: { id: string }) {
  return (
    <Loaded query={useRequest(id)} title="Request" back="/dashboard">
      {(request) => <RequestView request={request} />}
    </Loaded>
  );
}
