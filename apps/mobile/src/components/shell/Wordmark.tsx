import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme';

/** A headshot pinned to the board. */
export function Mark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect x={6} y={5} width={36} height={42} rx={7} fill={colors.accent} />
      <Circle cx={24} cy={23} r={7} fill={colors['on-accent']} />
      <Path d="M12 42c0-6 5-9.5 12-9.5S36 36 36 42z" fill={colors['on-accent']} />
      <Circle cx={24} cy={5.5} r={4.5} fill={colors.ink} />
    </Svg>
  );
}

export function Wordmark() {
  return (
    <View className="flex-row items-center gap-1.5">
      <Mark size={26} />
      <Text variant="heading" role="none" maxFontSizeMultiplier={1.15}>
        Callboard
      </Text>
    </View>
  );
}
