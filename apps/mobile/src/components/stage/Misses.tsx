import { Text } from '@/components/ui/Text';
import { dotted } from '@/lib/talent/labels';

/** What an artist lacks of a role's needs. A list's row has room for the `brief` form. */
export function Misses({ misses, brief }: { misses: string[]; brief?: boolean }) {
  if (misses.length === 0) return null;
  return (
    <Text variant="label" numberOfLines={brief ? 2 : undefined} className="text-waiting">
      {dotted(...misses)}
    </Text>
  );
}
