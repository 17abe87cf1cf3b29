import * as Haptics from 'expo-haptics';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { cn } from '@/lib/cn';
import type { Tone, tones } from '@/theme';
import { Text } from './Text';

const COMMIT_DISTANCE = 96;
// How much of the finger's travel a row follows towards a side that it does not offer.
const RESISTANCE = 0.15;

interface Side {
  label: string;
  icon: LucideIcon;
  tone: (typeof tones)[Tone];
  onSwipe: () => void;
}

export interface SwipeRowProps {
  /** What a swipe to that side does, where it does anything. */
  left?: Side;
  right?: Side;
  children: ReactNode;
}

function Underlay({ side, zone }: { side: Side; zone: number }) {
  const { label, icon: Icon, tone } = side;
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      className={cn(
        'justify-center rounded-2xl px-4',
        zone < 0 ? 'items-end' : 'items-start',
        tone.tint,
        Math.abs(zone) < 2 && 'opacity-50',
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

/** The row always springs back, so a recycled one is never open. */
export function SwipeRow({ left, right, children }: SwipeRowProps) {
  const offset = useSharedValue(0);
  // -1 or 1 while dragging to a side, and twice that past the point where letting go decides.
  const zone = useSharedValue(0);
  const [shownZone, setShownZone] = useState(0);

  const enter = (next: number) => {
    if (Math.abs(next) === 2) void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    setShownZone(next);
  };

  const [goesLeft, goesRight] = [left !== undefined, right !== undefined];
  const finish = (last: number) => (last > 0 ? right : left)?.onSwipe();
  const shown = shownZone > 0 ? right : left;

  const pan = Gesture.Pan()
    .withTestId('applicant-swipe')
    .enabled(goesLeft || goesRight)
    .activeOffsetX([-12, 12])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => {
      const offered = translationX > 0 ? goesRight : goesLeft;
      offset.set(offered ? translationX : translationX * RESISTANCE);
      const armed = offered && Math.abs(translationX) >= COMMIT_DISTANCE;
      const next = (translationX > 0 ? 1 : -1) * (armed ? 2 : 1);
      if (next === zone.get()) return;
      zone.set(next);
      scheduleOnRN(enter, next);
    })
    .onEnd((_event, completed) => {
      if (completed && Math.abs(zone.get()) === 2) scheduleOnRN(finish, zone.get());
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
        {shownZone !== 0 && shown && <Underlay side={shown} zone={shownZone} />}
        <Animated.View style={moved}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
