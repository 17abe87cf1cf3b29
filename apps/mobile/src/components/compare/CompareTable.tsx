import { mayBeUnder18, type ArtistCard } from '@callboard/contract';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Animated, Platform, ScrollView, View } from 'react-native';
import { newestFirst } from '@/components/artist/Credits';
import { Portfolio } from '@/components/artist/Portfolio';
import { Reel } from '@/components/artist/Reel';
import { Tags } from '@/components/artist/Tags';
import { Button } from '@/components/ui/Button';
import { Headshot } from '@/components/ui/Headshot';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useCategoryName, useLanguageName } from '@/hooks/useReference';
import {
  dotted,
  formatActive,
  formatHeight,
  formatKm,
  GENDER_LABELS,
  LEVEL_LABELS,
  UNDER_18,
} from '@/lib/talent/labels';
import { artistLink } from '@/lib/talent/links';
import { hasOrigin, originName, type Origin, type Search } from '@/lib/talent/search';
import { CONTACT_ACTIONS, useContact } from '@/stores/contact';
import { CompareRow, Fact, None, sharedBy, type Column } from './rows';

const GAP = 12;

interface Props {
  columns: Column[];
  origin: Origin;
  from: Search;
  onRemove?: (id: string) => void;
}

const headingOf = ({ artist, query }: Column) => {
  if (artist) return artist.stageName;
  if (artist === null) return 'Profile no longer available';
  if (query.isPaused) return 'Not saved on this device';
  return query.error ? 'This didn’t load' : 'Loading…';
};

/** A column for each artist and a row for each subject, so that like sits beside like. */
export function CompareTable({ columns, origin, from, onRemove }: Props) {
  const { width, wide, gutter } = useBreakpoint();
  const categoryName = useCategoryName();
  const languageName = useLanguageName();
  const contact = useContact();

  // On a phone the third column shows its edge, which says that the table scrolls sideways.
  const across = wide || columns.length === 2 ? columns.length : 2.2;
  const room = Math.min(width, 1280, 420 * columns.length + gutter) - 2 * gutter;
  const columnWidth = (room - GAP * (across - 1)) / across;
  const cell = { width: columnWidth };
  const [scrolled] = useState(() => new Animated.Value(0));
  const table = { columns, cell, scrolled };
  const artists = columns.flatMap(({ artist }) => artist ?? []);

  const listRow = (title: string, namesOf: (artist: ArtistCard) => string[]) => {
    const shared = sharedBy(artists.map(namesOf));
    const isShared = (name: string) => shared.includes(name.toLowerCase());
    const common = artists.length > 0 ? namesOf(artists[0]).filter(isShared) : [];
    return (
      <CompareRow
        {...table}
        title={title}
        note={common.length > 0 ? `In common: ${common.join(', ')}` : 'None in common'}
      >
        {(artist) =>
          namesOf(artist).length === 0 ? (
            <None />
          ) : (
            <Tags
              names={namesOf(artist)}
              lit={namesOf(artist).filter(isShared)}
              litMeans="shared by all"
            />
          )
        }
      </CompareRow>
    );
  };

  return (
    <Animated.ScrollView
      horizontal
      testID="comparison"
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={1}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
        useNativeDriver: Platform.OS !== 'web',
      })}
    >
      <ScrollView
        stickyHeaderIndices={[1]}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: 32 }}
      >
        <View className="flex-row gap-3">
          {columns.map(({ id, artist }) => (
            <View key={id} style={cell}>
              <Touchable
                label={`Open ${artist?.stageName ?? 'this artist'}’s profile`}
                disabled={!artist}
                onPress={() => router.push(artistLink(id, from))}
              >
                <Headshot
                  name={artist?.stageName ?? ''}
                  url={artist?.photoUrl}
                  className="aspect-[4/5] rounded-2xl md:aspect-square"
                />
              </Touchable>
              {onRemove && (
                <IconButton
                  icon={X}
                  label={`Remove ${artist?.stageName ?? 'this artist'}`}
                  className="absolute right-1 top-1 rounded-full bg-black/60"
                  onPress={() => onRemove(id)}
                />
              )}
            </View>
          ))}
        </View>
        <View className="bg-page">
          <View className="flex-row gap-3 self-start border-b border-line py-2.5">
            {columns.map((column) => (
              <View key={column.id} style={cell}>
                <Text
                  variant="heading"
                  numberOfLines={2}
                  className="text-[16px] leading-[20px] md:text-[18px] md:leading-[24px]"
                >
                  {headingOf(column)}
                </Text>
                {column.query.error && (
                  <Button
                    label="Try again"
                    variant="ghost"
                    size="sm"
                    className="self-start px-0"
                    onPress={() => column.query.refetch()}
                  />
                )}
              </View>
            ))}
          </View>
        </View>
        <CompareRow {...table}>
          {(artist) => (
            <>
              <Text variant="label" className="text-accent-soft">
                {dotted(...artist.categories.map(categoryName))}
              </Text>
              {mayBeUnder18(artist.age) && (
                <Text variant="label" className="text-waiting">
                  {UNDER_18}
                </Text>
              )}
            </>
          )}
        </CompareRow>
        <CompareRow {...table}>
          {({ age, gender }) => <Fact value={`Age ${age}`} detail={GENDER_LABELS[gender]} />}
        </CompareRow>
        <CompareRow {...table}>
          {({ heightCm }) => (
            <Fact
              value={heightCm === null ? '—' : formatHeight(heightCm)}
              detail={heightCm === null ? 'No height given' : 'Height'}
            />
          )}
        </CompareRow>
        <CompareRow {...table}>
          {({ experience, lastActiveAt }) => (
            <Fact value={LEVEL_LABELS[experience]} detail={formatActive(lastActiveAt)} />
          )}
        </CompareRow>
        <CompareRow {...table}>
          {({ city, distanceKm }) => (
            <Fact
              value={city}
              detail={
                distanceKm !== null &&
                hasOrigin(origin) &&
                `${formatKm(distanceKm)} from ${originName(origin)}`
              }
            />
          )}
        </CompareRow>
        {listRow('Skills', ({ skills }) => skills)}
        {listRow('Languages', ({ languages }) => languages.map(languageName))}
        <CompareRow {...table} title="Demo reels">
          {({ stageName }, profile) =>
            profile?.reels.length === 0 ? (
              <None />
            ) : (
              profile?.reels.map((reel, index) => (
                <Reel key={index} reel={reel} name={`${stageName}’s reel ${index + 1}`} />
              ))
            )
          }
        </CompareRow>
        <CompareRow {...table} title="Portfolio">
          {(_artist, profile) =>
            profile &&
            (profile.portfolio.length === 0 ? (
              <None />
            ) : (
              <Portfolio photos={profile.portfolio} columns={3} />
            ))
          }
        </CompareRow>
        <CompareRow {...table} title="Credits">
          {(_artist, profile) =>
            profile?.credits.length === 0 ? (
              <None />
            ) : (
              newestFirst(profile?.credits ?? []).map(({ title, role, year }, index) => (
                <Fact key={index} value={title} detail={dotted(role, String(year))} />
              ))
            )
          }
        </CompareRow>
        <CompareRow {...table} title="Next step">
          {(artist) =>
            (['invite', 'shortlist'] as const).map((action) => (
              <Button
                key={action}
                {...CONTACT_ACTIONS[action]}
                spoken={`${CONTACT_ACTIONS[action].label} ${artist.stageName}`}
                variant={action === 'invite' ? 'primary' : 'secondary'}
                size="sm"
                onPress={() => contact({ action, artists: [artist], callId: from.callId })}
              />
            ))
          }
        </CompareRow>
      </ScrollView>
    </Animated.ScrollView>
  );
}
