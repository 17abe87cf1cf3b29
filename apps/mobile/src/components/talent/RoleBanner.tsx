import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCall } from '@/hooks/useCalls';
import { setting } from '@/lib/talent/search';
import { colors } from '@/theme';
import { CheckMark } from './results/CheckMark';
import type { SearchControl } from './useSearchRoute';

/** Names the role being cast, and can leave out whoever was already contacted for it. */
export const RoleBanner = memo(function RoleBanner({ search, onChange }: SearchControl) {
  const callId = search.callId ?? search.notContactedFor;
  const call = useCall(callId);
  if (!callId) return null;
  const hiding = search.notContactedFor !== undefined;
  return (
    <View className="my-1 flex-row items-center gap-2 rounded-2xl border border-accent/30 bg-accent/10 py-1 pl-3.5">
      <View className="flex-1 py-1">
        <Text variant="eyebrow" numberOfLines={1} className="text-accent-soft">
          Casting
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {call.error ? 'A call that can’t be found' : (call.data?.title ?? ' ')}
        </Text>
      </View>
      <Touchable
        role="checkbox"
        aria-checked={hiding}
        label="Hide already contacted"
        className="min-h-11 flex-row items-center gap-2"
        onPress={() => onChange(setting({ callId, notContactedFor: hiding ? undefined : callId }))}
      >
        <CheckMark checked={hiding} className="h-5 w-5 rounded-md" />
        <Text variant="label" className="max-w-[88px] xl:max-w-none">
          Hide already contacted
        </Text>
      </Touchable>
      <IconButton
        icon={X}
        label="Stop casting this role"
        color={colors.muted}
        className="-ml-2"
        onPress={() => onChange(setting({ callId: undefined, notContactedFor: undefined }))}
      />
    </View>
  );
});
