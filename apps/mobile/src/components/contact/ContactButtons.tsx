import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { CONTACT_ACTIONS, useContact, type Recipient } from '@/stores/contact';
import { colors } from '@/theme';

export function ContactButtons({ artist, callId }: { artist: Recipient; callId?: string | null }) {
  const contact = useContact();
  return (
    <View className="flex-row">
      {(['message', 'invite', 'schedule'] as const).map((action) => (
        <IconButton
          key={action}
          icon={CONTACT_ACTIONS[action].icon}
          label={`${CONTACT_ACTIONS[action].label} ${artist.stageName}`}
          color={colors.muted}
          onPress={() => contact({ action, artists: [artist], callId })}
        />
      ))}
    </View>
  );
}
