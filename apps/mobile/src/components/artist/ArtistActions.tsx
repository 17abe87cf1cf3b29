import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CONTACT_ACTIONS, useContact, type ContactAction, type Recipient } from '@/stores/contact';
import { colors } from '@/theme';

const QUIET_ACTIONS = ['shortlist', 'message', 'schedule'] as const;

/** The four ways to act on an artist. Inviting leads, under the thumb. */
export function ArtistActions({ artist, callId }: { artist: Recipient; callId?: string }) {
  const contact = useContact();
  const open = (action: ContactAction) => contact({ action, artists: [artist], callId });
  return (
    <View className="flex-row items-center">
      {QUIET_ACTIONS.map((action) => {
        const { label, icon: Icon } = CONTACT_ACTIONS[action];
        return (
          <Touchable
            key={action}
            label={label}
            className="min-h-12 grow basis-[60px] items-center justify-center gap-1 rounded-xl web:hover:bg-white/5"
            onPress={() => open(action)}
          >
            <Icon size={20} color={colors.ink} />
            <Text
              maxFontSizeMultiplier={1.2}
              className="font-semibold text-[11px] leading-[14px] text-muted"
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
      <Button
        {...CONTACT_ACTIONS.invite}
        spoken="Invite to audition"
        className="ml-3 shrink grow-[3] px-3"
        onPress={() => open('invite')}
      />
    </View>
  );
}
