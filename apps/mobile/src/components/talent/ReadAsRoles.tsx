import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useBreakdownText } from '@/stores/breakdown';

interface Props {
  text: string;
  /** Unknown for a text that is too long to be read as a brief. */
  roleCount?: number;
  onLeave?: () => void;
}

/** Offers the breakdown screen for a text that lists several roles. */
export function ReadAsRoles({ text, roleCount, onLeave }: Props) {
  if (roleCount !== undefined && roleCount < 2) return null;
  const open = () => {
    onLeave?.();
    useBreakdownText.setState({ text });
    router.push('/breakdown');
  };
  const label = roleCount ? `Read as ${roleCount} roles` : 'Read as roles';
  return (
    <Notice
      tone="info"
      icon={Users}
      className="my-1 pr-0"
      message={roleCount ? 'This searches for the first role.' : 'Is this a whole breakdown?'}
      action={<Button label={label} variant="ghost" size="sm" onPress={open} />}
    />
  );
}
