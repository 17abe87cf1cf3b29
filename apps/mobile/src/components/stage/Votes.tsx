import { RATINGS, type PipelineRow } from '@callboard/contract';
import VoteIcon from 'lucide-react-native/icons/vote';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import { RATING_LOOKS } from './ratings';

type Votes = PipelineRow['votes'];

const LONGEST_NAME = 14;

/** For a row: one reviewer by name, and several as a count of each vote. */
export const voteMarks = (votes: Votes) =>
  RATINGS.flatMap((rating) => {
    const { label, tone } = RATING_LOOKS[rating];
    const cast = votes.filter(({ vote }) => vote === rating);
    if (cast.length === 0) return [];
    const [{ reviewer }] = cast;
    const isNamed = votes.length === 1 && reviewer.length <= LONGEST_NAME;
    return {
      label: isNamed ? `${reviewer}: ${label}` : `${cast.length} ${label}`,
      icon: VoteIcon,
      tone,
    };
  });

/** Each reviewer's vote and comment. */
export function VoteList({ votes }: { votes: Votes }) {
  if (votes.length === 0) return null;
  return (
    <View className="gap-2">
      {votes.map(({ reviewer, vote, comment }) => {
        const { label, tone } = RATING_LOOKS[vote];
        return (
          <View key={reviewer} className={cn('gap-0.5 rounded-xl px-3 py-2', tone.tint)}>
            <Text variant="label" className={tone.text}>
              {reviewer} voted {label}
            </Text>
            {comment ? <Text>{comment}</Text> : null}
          </View>
        );
      })}
    </View>
  );
}
