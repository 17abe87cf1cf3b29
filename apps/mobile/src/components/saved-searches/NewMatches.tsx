import { StatusBadge } from '@/components/ui/StatusBadge';
import { formatCount } from '@/lib/format';

export function NewMatches({ count }: { count: number }) {
  if (count === 0) return null;
  return <StatusBadge status="new" label={`${formatCount(count)} new`} className="self-center" />;
}
