import { mayBeUnder18 } from '@callboard/contract';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Tags } from '@/components/artist/Tags';
import { Misses } from '@/components/stage/Misses';
import { CandidateAnswers } from '@/components/requests/CandidateRequests';
import { RATING_LOOKS } from '@/components/stage/ratings';
import { candidateLink } from '@/components/stage/stages';
import { VoteList } from '@/components/stage/Votes';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Face } from '@/hooks/useReview';
import { dotted, formatHeight, formatKm, UNDER_18 } from '@/lib/talent/labels';
import { colors } from '@/theme';

/** What a first look needs to know, in the order that it matters. */
export function FaceFacts({ face }: { face: Face }) {
  const { artist, stage, rating, coverNote, note } = face;
  const { stageName, age, heightCm, city, distanceKm } = artist;
  const rated = rating && RATING_LOOKS[rating];
  return (
    <View className="gap-3">
      <Touchable label={`Open ${stageName}`} onPress={() => router.push(candidateLink(face.id))}>
        <View className="flex-row items-center gap-1">
          <Text variant="title" role="none" testID="face" aria-live="polite" className="shrink">
            {stageName}
          </Text>
          <ChevronRight size={20} color={colors.muted} />
        </View>
        <Text className="text-muted">
          {dotted(
            `Age ${age}`,
            heightCm !== null && formatHeight(heightCm),
            distanceKm === null ? city : `${city}, ${formatKm(distanceKm)}`,
          )}
        </Text>
      </Touchable>
      {(stage !== 'applied' || rated || mayBeUnder18(age)) && (
        <View className="flex-row flex-wrap items-center gap-2">
          {stage !== 'applied' && <StatusBadge status={stage} />}
          {mayBeUnder18(age) && <StatusBadge status={UNDER_18} tone="waiting" />}
          {rated && (
            <Text variant="label" className={rated.tone.text}>
              You said {rated.label}
            </Text>
          )}
        </View>
      )}
      <VoteList votes={face.votes} />
      <Misses misses={face.misses} />
      <CandidateAnswers candidate={face} />
      {coverNote ? <Text>“{coverNote}”</Text> : null}
      <Tags names={artist.skills} />
      {note ? <Text variant="caption">Your note: {note}</Text> : null}
    </View>
  );
}
