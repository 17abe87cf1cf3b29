import { View } from 'react-native';
import { Section } from '@/components/artist/Section';
import { formatRange } from '@/lib/talent/labels';
import { inOrder } from '@/lib/talent/search';
import { NumberInput, type NumberInputProps } from './NumberInput';
import { Slider } from './Slider';

type End = number | undefined;

interface Props {
  name: string;
  /** The slider's ends, which both mean "no limit". Typed values may lie beyond them. */
  scale: [number, number];
  value: [End, End];
  format: (value: number) => string;
  input: Pick<NumberInputProps, 'unit' | 'read' | 'advice' | 'inputMode' | 'keyboardType'>;
  onChange: (min: End, max: End) => void;
}

export function RangeFilter({ name, scale, value, format, input, onChange }: Props) {
  const [floor, ceiling] = scale;
  const [min, max] = value;
  const [low, high] = inOrder(...value.map((end) => (Number.isNaN(end) ? undefined : end)));
  const noun = name.toLowerCase();
  return (
    <Section title={name} aside={formatRange(low, high, format) ?? 'Any'}>
      <View className="-mt-2 gap-1">
        <Slider
          min={floor}
          max={ceiling}
          values={[low ?? floor, high ?? ceiling]}
          labels={[`Lowest ${noun}`, `Highest ${noun}`]}
          format={format}
          onChange={([from, to]) =>
            onChange(from === floor ? undefined : from, to === ceiling ? undefined : to)
          }
        />
        <View className="flex-row gap-2">
          <NumberInput
            {...input}
            label={`Minimum ${noun}`}
            placeholder="Min"
            className="flex-1"
            value={min}
            onChange={(typed) => onChange(typed, max)}
          />
          <NumberInput
            {...input}
            label={`Maximum ${noun}`}
            placeholder="Max"
            className="flex-1"
            value={max}
            onChange={(typed) => onChange(min, typed)}
          />
        </View>
      </View>
    </Section>
  );
}
