import { describeCancellations, type Committed } from '@/lib/cancellations';
import { plural } from '@/lib/format';
import { confirm } from './confirm';

const VERBS = { rejected: 'Reject', released: 'Release' };

/** Asks before ending several candidates, or one for whom something would be cancelled. */
export async function confirmEnding(stage: keyof typeof VERBS, people: Committed[]) {
  const cancellations = describeCancellations(people);
  if (people.length === 1 && !cancellations) return true;
  const who =
    (people.length === 1 && people[0].artist?.stageName) || plural(people.length, 'candidate');
  return confirm({
    title: `${VERBS[stage]} ${who}?`,
    message: cancellations || 'They have no invite or slot to cancel.',
    action: VERBS[stage],
    cancel: 'Keep them',
    destructive: true,
  });
}
