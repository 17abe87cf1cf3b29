import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useProfileMissing } from '@/hooks/useMe';
import { PROFILE_NEEDED } from '@/hooks/useWriteBlock';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  /** Ends the sentence "Complete your business profile to …". */
  to: string;
  /** Runs before leaving; a sheet closes itself here. */
  onLeave?: () => void;
  className?: string;
}

/** Says why an action is locked, and links to the cure. Nothing shows once there is a profile. */
export function ProfileGate({ to, onLeave, className }: Props) {
  if (!useProfileMissing()) return null;
  const setUp = () => {
    onLeave?.();
    router.push('/business-profile');
  };
  return (
    <Notice
      icon={Lock}
      message={`${PROFILE_NEEDED} ${to}.`}
      className={className}
      action={
        <Button
          label="Set up"
          spoken="Set up business profile"
          variant="secondary"
          size="sm"
          className="-mr-2 my-1.5"
          onPress={setUp}
        />
      }
    />
  );
}
