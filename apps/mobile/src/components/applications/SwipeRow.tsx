import * as Haptics from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import type { DECISIONS, Verdict } from './decisions';

const COMMIT_DISTANCE = 96;
// How much of the finger's travel a row follows towards a side that it does not offer.
const RESISTANCE = 0.15;

export interface SwipeRowProps {
  /** Passed in, since a module that two later scripts share is loaded with the first. */
  looks: typeof DECISIONS;
  canShortlist: boolean;
  canReject: boolean;
  onSwipe: (verdict: Verdict) => void;
  children: ReactNode;
}

function Underlay({
  looks,
  verdict,
  armed,
}: Pick<SwipeRowProps, 'looks'> & { verdict: Verdict; armed: boolean }) {
  const { label, icon: Icon, tone } = looks[verdict];
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      className={cn(
        'justify-center rounded-2xl px-4',
        verdict === 'rejected' ? 'items-end' : 'items-start',
        tone.tint,
        !armed && 'opacity-50',
      )}
    >
      <View className="w-16 items-center gap-1">
        <Icon size={24} color={tone.color} />
        <Text variant="label" maxFontSizeMultiplier={1} className={tone.text}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Right shortlists and left rejects. The row always springs back, so a recycled one is never open. */
export function SwipeRow({ looks, canShortlist, canReject, onSwipe, children }: SwipeRowProps) {
  const offset = useSharedValue(0);
  // -1 or 1 while dragging to a side, and twice that past the point where letting go decides.
  const zone = useSharedValue(0);
  const [shownZone, setShownZone] = useState(0);

  const enter = (next: number) => {
    if (Math.abs(next) === 2) void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    setShownZone(next);
  };

  const pan = Gesture.Pan()
    .withTestId('applicant-swipe')
    .enabled(canShortlist || canReject)
    .activeOffsetX([-12, 12])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => {
      const offered = translationX > 0 ? canShortlist : canReject;
      offset.set(offered ? translationX : translationX * RESISTANCE);
      const armed = offered && Math.abs(translationX) >= COMMIT_DISTANCE;
      const next = (translationX > 0 ? 1 : -1) * (armed ? 2 : 1);
      if (next === zone.get()) return;
      zone.set(next);
      scheduleOnRN(enter, next);
    })
    .onEnd((_event, completed) => {
      if (completed && Math.abs(zone.get()) === 2)
        scheduleOnRN(onSwipe, zone.get() > 0 ? 'shortlisted' : 'rejected');
      zone.set(0);
      offset.set(
        withTiming(0, { duration: 180 }, () => {
          if (zone.get() === 0) scheduleOnRN(setShownZone, 0);
        }),
      );
    });
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {shownZone !== 0 && (
          <Underlay
            looks={looks}
            verdict={shownZone > 0 ? 'shortlisted' : 'rejected'}
            armed={Math.abs(shownZone) === 2}
          />
        )}
        <Animated.View style={moved}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
