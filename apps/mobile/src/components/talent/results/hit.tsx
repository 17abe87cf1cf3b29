import { mayBeUnder18, type NearMiss, type SearchHit, type Standing } from '@callboard/contract';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { View } from 'react-native';
import { describeStanding } from '@/components/stage/History';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { dotted, formatActive, formatKm, LEVEL_LABELS, UNDER_18 } from '@/lib/talent/labels';
import { colors } from '@/theme';
import { CheckMark } from './CheckMark';

/** What the grid's card and the list's row share. */
export interface HitProps {
  hit: SearchHit & Partial<NearMiss>;
  standing: Standing | undefined;
  selected: boolean;
  /** The profile pane is showing this artist. */
  current: boolean;
  categoryName: (id: string) => string;
  languageName: (code: string) => string;
  onOpen: (hit: SearchHit) => void;
  onToggle: (hit: SearchHit) => void;
}

export function describeHit({ hit, standing, languageName }: HitProps) {
  const { age, heightCm, experience, city, distanceKm, matched } = hit;
  const facts = dotted(
    String(age),
    heightCm !== null && `${heightCm} cm`,
    LEVEL_LABELS[experience],
  );
  const distance = distanceKm === null ? undefined : formatKm(distanceKm);
  const named = ({ skills, languages }: SearchHit['matched']) =>
    [...skills, ...languages.map(languageName)].join(', ');
  const reasons = named(matched);
  const { wishes, credits = [] } = matched;
  const remarks = [
    { text: hit.lacks?.label, look: 'text-waiting' },
    {
      text: wishes?.met && `Nice ${wishes.met} of ${wishes.of}: ${named(wishes)}`,
      look: 'text-success',
    },
    {
      text: credits.map(({ title, role }) => `${title} (${role})`).join(', '),
      look: 'text-accent-soft',
    },
    { text: hit.tags && `Tagged ${hit.tags.join(', ')}`, look: 'text-muted' },
  ].filter(({ text }) => text);
  const spoken = [
    hit.stageName,
    `age ${facts}`,
    mayBeUnder18(age) && UNDER_18,
    dotted(city, distance),
    reasons && `matches ${reasons}`,
    ...remarks.map(({ text }) => text),
    hit.isNew && 'a new match',
    hit.hasReel && 'has a reel',
    formatActive(hit.lastActiveAt),
    standing && describeStanding(standing),
  ];
  return { facts, distance, reasons, remarks, spoken: spoken.filter(Boolean).join(', ') };
}

/** What a near miss lacks, the wishes and credits that matched, and the recruiter's tags. */
export const Remarks = ({ remarks }: Pick<ReturnType<typeof describeHit>, 'remarks'>) =>
  remarks.map(({ text, look }) => (
    <Text key={look} variant="label" numberOfLines={2} className={look}>
      {text}
    </Text>
  ));

export const NewMark = () => (
  <View className="self-start rounded-full bg-accent px-2.5 py-1">
    <Text variant="eyebrow" className="tracking-[0.6px] text-on-accent">
      New
    </Text>
  </View>
);

/** A long city name gives way to the distance. */
export function Whereabouts({ city, distance }: { city: string; distance?: string }) {
  const place = (
    <Text variant="caption" numberOfLines={1} className="shrink">
      {city}
    </Text>
  );
  if (!distance) return place;
  return (
    <View className="flex-row">
      {place}
      <Text variant="caption">{` · ${distance}`}</Text>
    </View>
  );
}

export const PHOTO_MARK =
  'absolute bottom-1.5 h-5 flex-row items-center gap-1 rounded-full bg-black/70 px-2';
export const PHOTO_MARK_TEXT = 'font-semibold text-[11px] leading-[14px]';

export const ReelMark = memo(function ReelMark() {
  return (
    <View className={`${PHOTO_MARK} left-1.5`}>
      <Play size={9} color={colors.ink} fill={colors.ink} />
      <Text maxFontSizeMultiplier={1.2} className={PHOTO_MARK_TEXT}>
        Reel
      </Text>
    </View>
  );
});

/** Always there, so that choosing an artist is one tap with no mode to enter. */
export function SelectToggle({
  hit,
  selected,
  onToggle,
  className,
}: HitProps & { className: string }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      label={`Select ${hit.stageName}`}
      className={`absolute h-12 w-12 items-center justify-center ${className}`}
      onPress={() => onToggle(hit)}
    >
      <CheckMark checked={selected} />
    </Touchable>
  );
}
