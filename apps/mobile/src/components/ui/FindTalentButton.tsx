import { router } from 'expo-router';
import UserSearch from 'lucide-react-native/icons/user-search';
import { talentLink, talentLinkForCall } from '@/lib/talent/links';
import { Button, type ButtonProps } from './Button';

export function FindTalentButton({
  callId,
  ...look
}: { callId?: string } & Pick<ButtonProps, 'variant' | 'className'>) {
  return (
    <Button
      label={callId ? 'Find talent for this role' : 'Find talent'}
      icon={UserSearch}
      {...look}
      onPress={() => router.navigate(callId ? talentLinkForCall(callId) : talentLink())}
    />
  );
}
