import { useRef, useState } from 'react';
import { View } from 'react-native';
import { DragArea } from '@/components/ui/DragArea';

const THUMB = 28;

interface Props {
  min: number;
  max: number;
  /** One value, or two for the ends of a range. */
  values: number[];
  labels: string[];
  format: (value: number) => string;
  onChange: (values: number[]) => void;
}

/** A slider with one thumb or two; the platform's has only one. A touch takes the nearer thumb. */
export function Slider({ min, max, values, labels, format, onChange }: Props) {
  const [width, setWidth] = useState(0);
  const held = useRef<number>(undefined);
  const travel = Math.max(0, width - THUMB);
  const clamp = (value: number, low = min, high = max) => Math.min(high, Math.max(low, value));
  const shown = values.map((value) => clamp(value));
  const offsets = shown.map((value) => ((value - min) / (max - min)) * travel);

  function move(thumb: number, to: number) {
    const value = clamp(to, shown[thumb - 1], shown[thumb + 1]);
    if (value !== shown[thumb]) onChange(values.map((old, at) => (at === thumb ? value : old)));
  }

  function follow(x: number) {
    const share = (x - THUMB / 2) / travel;
    const value = Math.round(min + share * (max - min));
    // Thumbs that lie on each other are told apart by the direction of the drag.
    const middle = (shown[0] + shown[shown.length - 1]) / 2;
    if (value !== middle) held.current ??= value < middle ? 0 : shown.length - 1;
    if (held.current !== undefined) move(held.current, value);
  }

  const [from, to] = offsets.length === 2 ? offsets : [0, offsets[0]];
  const unlimited = from === 0 && to === travel;
  return (
    <DragArea
      className="h-11 justify-center"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onTouch={() => (held.current = undefined)}
      onPoint={follow}
    >
      <View className="pointer-events-none mx-3.5 h-1 rounded-full bg-white/15">
        <View
          className={`h-1 rounded-full ${unlimited ? '' : 'bg-accent'}`}
          style={{ marginLeft: from, width: to - from }}
        />
      </View>
      {shown.map((value, thumb) => (
        <View
          key={thumb}
          accessible
          role="slider"
          aria-label={labels[thumb]}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={format(value)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            move(thumb, value + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          className={`pointer-events-none absolute top-2 h-7 w-7 rounded-full border-4 bg-ink ${unlimited ? 'border-raised' : 'border-accent'}`}
          style={{ left: offsets[thumb] }}
        />
      ))}
    </DragArea>
  );
}
