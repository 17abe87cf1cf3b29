import { Platform, Switch, View } from 'react-native';
import { colors } from '@/theme';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

// react-native-web has its own name for the thumb's colour when on.
const THUMB = Platform.select({ web: { activeThumbColor: colors.ink } });

export function SwitchRow({ label, detail, value, onChange }: Props) {
  return (
    <View className="min-h-14 flex-row items-center gap-3 py-2">
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.track, true: colors.accent }}
        thumbColor={colors.ink}
        style={Platform.select({ web: { height: 24, width: 48 } })}
        {...THUMB}
      />
    </View>
  );
}
