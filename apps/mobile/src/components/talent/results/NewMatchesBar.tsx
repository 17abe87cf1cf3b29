import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { plural } from '@/lib/format';
import { setting } from '@/lib/talent/search';
import type { SearchControl } from '../useSearchRoute';

/** For a saved search that was opened with new matches, which may lie pages down. */
export function NewMatchesBar({ count, search, onChange }: SearchControl & { count?: number }) {
  const { newSince, newOnly } = search;
  if (!newSince || (!count && !newOnly)) return null;
  return (
    <Notice
      tone="accent"
      icon={Sparkles}
      className="my-1 pr-0"
      message={`${plural(count ?? 0, 'new match', 'new matches')} since you last looked`}
      action={
        <Button
          label={newOnly ? 'Show everyone' : 'Show only new'}
          variant="ghost"
          size="sm"
          onPress={() => onChange(setting({ newOnly: newOnly ? undefined : 'true' }))}
        />
      }
    />
  );
}
