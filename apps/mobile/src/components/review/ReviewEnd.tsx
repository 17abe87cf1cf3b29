import { RATINGS } from '@callboard/contract';
import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { RATING_LOOKS } from '@/components/stage/ratings';
import { pipelineLink, reviewLink } from '@/components/stage/stages';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePipeline, type PipelineFilters } from '@/hooks/usePipeline';
import type { Review } from '@/hooks/useReview';
import { plural } from '@/lib/format';
import { dotted } from '@/lib/talent/labels';

/** The pass's tally, and where to go from it. */
export function ReviewEnd({ review, filters }: { review: Review; filters: PipelineFilters }) {
  const { rating, ...anyRating } = filters;
  const { stage, sort, answered, ...scope } = anyRating;
  const maybeFilters = { ...anyRating, rating: 'maybe' };
  const maybes = usePipeline(maybeFilters).first?.total ?? 0;
  const tally = RATINGS.map((each) => {
    const { length } = review.steps.filter((step) => step.rating === each);
    return length > 0 && `${length} ${RATING_LOOKS[each].label}`;
  });
  const offersMaybes = maybes > 0 && rating !== 'maybe';
  return (
    <EmptyState
      icon={CheckCheck}
      tone="success"
      title={review.seen > 0 ? 'You have seen everyone' : 'Nobody is waiting'}
      message={dotted(...tally) || 'Whoever joins this list will show here.'}
    >
      {offersMaybes && (
        <Button
          label={`Review ${plural(maybes, 'Maybe')}`}
          onPress={() => router.replace(reviewLink(maybeFilters))}
        />
      )}
      <Button
        label="Open the pipeline"
        variant={offersMaybes ? 'secondary' : 'primary'}
        onPress={() => router.replace(pipelineLink(scope))}
      />
      {review.hasAnyone && (
        <Button label="Start again" variant="ghost" onPress={review.startAgain} />
      )}
    </EmptyState>
  );
}
