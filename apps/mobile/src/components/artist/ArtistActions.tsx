import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CONTACT_ACTIONS, useContact, type ContactAction, type Recipient } from '@/stores/contact';
import { colors } from '@/theme';

interface Action {
  label: string;
  spoken?: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** A few quiet actions, and the main one under the thumb. */
export function ActionBar({ quiet, main }: { quiet: Action[]; main: Action }) {
  return (
    <View className="flex-row items-center">
      {quiet.map(({ label, spoken = label, icon: Icon, onPress }) => (
        <Touchable
          key={label}
          label={spoken}
          className="min-h-12 min-w-[56px] grow items-center justify-center gap-1 rounded-xl web:hover:bg-white/5"
          onPress={onPress}
        >
          <Icon size={20} color={colors.ink} />
          <Text
            maxFontSizeMultiplier={1.15}
            className="font-semibold text-[11px] leading-[14px] text-muted"
          >
            {label}
          </Text>
        </Touchable>
      ))}
      <Button {...main} className="ml-2 grow px-3.5" />
    </View>
  );
}

export function ArtistActions({ artist, callId }: { artist: Recipient; callId?: string }) {
  const contact = useContact();
  const act = (action: ContactAction) => ({
    ...CONTACT_ACTIONS[action],
    onPress: () => contact({ action, artists: [artist], callId }),
  });
  return (
    <ActionBar
      quiet={[act('shortlist'), act('message'), act('schedule')]}
      main={{ ...act('invite'), spoken: 'Invite to audition' }}
    />
  );
}
