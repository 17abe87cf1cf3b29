import { useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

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
  const drag = useRef<{ left: number; thumb?: number }>({ left: 0 });
  const travel = Math.max(0, width - THUMB);
  const clamp = (value: number, low = min, high = max) => Math.min(high, Math.max(low, value));
  const shown = values.map((value) => clamp(value));
  const offsets = shown.map((value) => ((value - min) / (max - min)) * travel);

  function move(thumb: number, to: number) {
    const value = clamp(to, shown[thumb - 1], shown[thumb + 1]);
    if (value !== shown[thumb]) onChange(values.map((old, at) => (at === thumb ? value : old)));
  }

  function follow({ nativeEvent }: GestureResponderEvent) {
    const share = (nativeEvent.pageX - drag.current.left - THUMB / 2) / travel;
    const value = Math.round(min + share * (max - min));
    // Thumbs that lie on each other are told apart by the direction of the drag.
    const middle = (shown[0] + shown[shown.length - 1]) / 2;
    if (value !== middle) drag.current.thumb ??= value < middle ? 0 : shown.length - 1;
    if (drag.current.thumb !== undefined) move(drag.current.thumb, value);
  }

  const [from, to] = offsets.length === 2 ? offsets : [0, offsets[0]];
  const unlimited = from === 0 && to === travel;
  return (
    <View
      className="h-11 justify-center web:cursor-pointer web:touch-pan-y web:select-none"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        drag.current = { left: nativeEvent.pageX - nativeEvent.locationX };
      }}
      // A touch that turns out to be a scroll must change nothing, so the first contact does not.
      onResponderTerminationRequest={() => drag.current.thumb === undefined}
      onResponderMove={follow}
      onResponderRelease={follow}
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
    </View>
  );
}
