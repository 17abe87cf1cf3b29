import Megaphone from 'lucide-react-native/icons/megaphone';
import { LinkRow } from './LinkRow';
import { Text } from './Text';

/** The call that a record belongs to. A deleted call leaves only its title. */
export function CallLink({ callId, callTitle }: { callId: string | null; callTitle: string }) {
  if (!callId) return <Text className="py-3 text-muted">For {callTitle}, since deleted</Text>;
  return (
    <LinkRow icon={Megaphone} label={callTitle} detail="Casting call" href={`/calls/${callId}`} />
  );
}
