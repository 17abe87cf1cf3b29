import { pipelineQuery, type Rating } from '@callboard/contract';
import { Suspense, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { RATING_LOOKS } from '@/components/stage/ratings';
import { pipelineLink } from '@/components/stage/stages';
import { Later } from '@/components/ui/Later';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Swipeable } from '@/components/ui/Swipeable';
import { Text } from '@/components/ui/Text';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { PipelineFilters } from '@/hooks/usePipeline';
import { forgetPass, listName, useReview, type Review } from '@/hooks/useReview';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { useScopeTitle } from '@/hooks/useScopeTitle';
import { useWriteBlock } from '@/hooks/useWriteBlock';
import { formatCount } from '@/lib/format';
import { FaceFacts } from './FaceFacts';
import { Clips, FacePhoto } from './FacePhoto';
import { ReviewEnd } from './ReviewEnd';
import { VerdictBar } from './VerdictBar';

/** On a phone, what the photo leaves of the screen for the first facts. */
const FACTS_HEIGHT = 220;
const MIN_PHOTO_HEIGHT = 200;

function CurrentFace({ review: { faces, step } }: { review: Review }) {
  const { wide } = useBreakpoint();
  const blocked = useWriteBlock();
  const [room, setRoom] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const [face] = faces;
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [face.id]);

  const side = (rating: Rating) => ({
    ...RATING_LOOKS[rating],
    onSwipe: blocked ?? (() => step(rating)),
  });
  const height = Math.max(MIN_PHOTO_HEIGHT, room - (wide ? 16 : FACTS_HEIGHT));
  const photo = <FacePhoto faces={faces} height={height} />;
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      {room > 0 && (
        <ScrollView ref={scroller}>
          <View className="gap-3 px-5 pb-4 md:flex-row md:gap-8 md:px-10">
            <View className="md:flex-1">
              <View>
                <Suspense fallback={photo}>
                  <Swipeable left={side('no')} right={side('yes')}>
                    {photo}
                  </Swipeable>
                </Suspense>
                {/* Outside, or a clip would stop when the swipe's script arrives. */}
                <Later key={face.id}>
                  <Clips face={face} />
                </Later>
              </View>
            </View>
            <View className="justify-between gap-4 md:flex-1">
              <FaceFacts face={face} />
              {wide && (
                <Text variant="caption">
                  Keys: Y or → for Yes, M for Maybe, N or ← for No, S skips, U undoes, P plays.
                </Text>
              )}
            </View>
          </View>
        </ScrollView>
      )}
    </View>
  );
}

function ListReview({ filters }: { filters: PipelineFilters }) {
  const review = useReview(filters);
  const { faces, seen, total, isFinished, query } = review;
  const scope = useScopeTitle(filters);
  const onLeave = useEffectEvent(() => isFinished && forgetPass(filters));
  useEffect(() => () => void onLeave(), []);
  const face = faces.at(0);
  return (
    <Screen
      eyebrow={face ? (face.callTitle ?? face.projectTitle) : scope}
      title={face ? `${formatCount(seen + 1)} of ${formatCount(total)}` : 'Review'}
      back={pipelineLink(filters)}
      scroll={false}
      footer={<VerdictBar review={review} />}
    >
      {face ? (
        <CurrentFace review={review} />
      ) : (
        <ScrollView>
          <QueryState query={{ ...query, data: isFinished || undefined }} skeleton={null}>
            {() => <ReviewEnd review={review} filters={filters} />}
          </QueryState>
        </ScrollView>
      )}
    </Screen>
  );
}

/** Any pipeline list, one face at a time. */
export function ReviewScreen() {
  const filters = useRouteFilters(pipelineQuery);
  return <ListReview key={listName(filters)} filters={filters} />;
}
