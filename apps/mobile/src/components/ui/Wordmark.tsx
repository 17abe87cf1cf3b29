import { MARK } from '@callboard/contract/look';
import { View } from 'react-native';
import { colors } from '@/theme';
import { Path, Svg } from './svg';
import { Text } from './Text';

export function Wordmark() {
  return (
    <View className="flex-row items-center gap-1.5">
      <Svg aria-hidden width={26} height={26} viewBox="0 0 48 48">
        <Path d={MARK.card} fill={colors.accent} />
        <Path d={MARK.sitter} fill={colors['on-accent']} />
        <Path d={MARK.pin} fill={colors.ink} />
      </Svg>
      <Text variant="heading" role="none" maxFontSizeMultiplier={1.15}>
        Callboard
      </Text>
    </View>
  );
}
