import type { ArtistCard, ArtistProfile as Profile, SearchHit } from '@callboard/contract';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Later } from '@/components/ui/Later';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { ArtistLookup } from '@/hooks/useArtist';
import { useLanguageName } from '@/hooks/useReference';
import { cn } from '@/lib/cn';
import { plural } from '@/lib/format';
import { formatKm } from '@/lib/talent/labels';
import { hasOrigin, originName } from '@/lib/talent/search';
import { ArtistFacts } from './ArtistFacts';
import { ArtistHero } from './ArtistHero';
import { ArtistHistory } from './ArtistHistory';
import { Credits } from './Credits';
import { OwnNotes } from './OwnNotes';
import { Portfolio } from './Portfolio';
import { Reel } from './Reel';
import { Section } from './Section';
import { Tags } from './Tags';

function Abilities({ artist, matched }: { artist: ArtistCard; matched?: SearchHit['matched'] }) {
  const languageName = useLanguageName();
  const lit = (kind: 'skills' | 'languages') => [
    ...(matched?.[kind] ?? []),
    ...(matched?.wishes?.[kind] ?? []),
  ];
  return (
    <>
      {artist.skills.length > 0 && (
        <Section title="Skills">
          <Tags names={artist.skills} lit={lit('skills')} />
        </Section>
      )}
      {artist.languages.length > 0 && (
        <Section title="Languages">
          <Tags
            names={artist.languages.map(languageName)}
            lit={lit('languages').map(languageName)}
          />
        </Section>
      )}
    </>
  );
}

function Work({ profile, roomy }: { profile: Profile; roomy?: boolean }) {
  const { stageName, reels, portfolio, credits } = profile;
  return (
    <>
      {reels.length > 0 && (
        <Section title="Demo reels">
          <View className="-m-1 flex-row flex-wrap">
            {reels.map((reel, index) => (
              <View
                key={index}
                className={cn('p-1', roomy && reels.length > 1 ? 'w-1/2' : 'w-full max-w-[520px]')}
              >
                <Reel reel={reel} name={`${stageName}’s reel ${index + 1}`} />
              </View>
            ))}
          </View>
        </Section>
      )}
      {portfolio.length > 0 && (
        <Section title="Portfolio" aside={plural(portfolio.length, 'photo')}>
          <Portfolio photos={portfolio} columns={roomy ? 4 : 3} />
        </Section>
      )}
      {credits.length > 0 && (
        <Section title="Credits">
          <Credits credits={credits} />
        </Section>
      )}
      {reels.length + portfolio.length + credits.length === 0 && (
        <Text variant="caption">{stageName} has not added reels, photos or credits yet.</Text>
      )}
    </>
  );
}

const Unavailable = () => (
  <EmptyState
    icon={UserX}
    tone="neutral"
    title="Profile no longer available"
    message="This artist has hidden or removed their profile."
  />
);

interface Props {
  /** What `useArtist` returns. */
  lookup: ArtistLookup;
  /** The skills and languages that a search asked for. */
  matched?: SearchHit['matched'];
  /** Puts the headshot beside the rest, with `actions` under it. */
  roomy?: boolean;
  actions?: ReactNode;
  /** Shown under the headline facts, such as an application's cover note. */
  children?: ReactNode;
}

/** A whole profile. It brings its own gutters, and leaves scrolling to its parent. */
export function ArtistProfile({ lookup, matched, roomy, actions, children }: Props) {
  const { query, artist, origin } = lookup;
  if (artist === null) return <Unavailable />;
  if (artist === undefined) {
    const skeleton = <Skeleton className="aspect-square w-full max-w-[420px] rounded-none" />;
    return (
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    );
  }
  const distance =
    artist.distanceKm !== null && hasOrigin(origin)
      ? `${formatKm(artist.distanceKm)} from ${originName(origin)}`
      : undefined;
  return (
    <View key={artist.id} className={cn('pb-8', roomy ? 'flex-row items-start gap-5' : 'gap-4')}>
      <View className={cn('gap-4', roomy && 'w-2/5 min-w-[350px] max-w-[420px]')}>
        <ArtistHero
          artist={artist}
          fullUrl={query.data?.photoFullUrl}
          distance={distance}
          className={cn(roomy && 'rounded-t-3xl')}
        />
        <View className="gap-4 px-5">
          <ArtistFacts artist={artist} />
          {actions}
        </View>
      </View>
      <View className={cn('gap-6 px-5', roomy && 'flex-1 pr-0')}>
        {children}
        <Later>
          <OwnNotes artist={artist} callId={lookup.callId} />
          <ArtistHistory artistId={artist.id} />
          <Abilities artist={artist} matched={matched} />
          <QueryState query={query} skeleton={<Skeleton className="h-40" />}>
            {(profile) => profile && <Work profile={profile} roomy={roomy} />}
          </QueryState>
        </Later>
      </View>
    </View>
  );
}
