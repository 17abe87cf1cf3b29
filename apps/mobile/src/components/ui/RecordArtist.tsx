import type { ArtistCard } from '@callboard/contract';
import { router } from 'expo-router';
import { useArtistSummary } from '@/hooks/useArtistSummary';
import { artistLink } from '@/lib/talent/links';
import { ArtistRow } from './ArtistRow';
import { StatusBadge } from './StatusBadge';

interface Props {
  record: { artist: ArtistCard | null; callId: string | null; status: string };
  caption: string;
}

/** Heads an invite or a slot: who it is for and how it stands. It opens the artist's profile. */
export function RecordArtist({ record: { artist, callId, status }, caption }: Props) {
  const summaryOf = useArtistSummary();
  return (
    <ArtistRow
      artist={artist}
      detail={summaryOf(artist)}
      caption={caption}
      trailing={<StatusBadge status={status} />}
      spoken={status}
      onPress={
        artist
          ? () => router.push(artistLink(artist.id, { callId: callId ?? undefined }))
          : undefined
      }
    />
  );
}
