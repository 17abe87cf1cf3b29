import type { BulkOutcome } from '@callboard/contract';
import { formatCount } from '@/lib/format';
import { useContactSheet, type Recipient } from '@/stores/contact';
import { toast } from '@/stores/toast';

function reasonFor(code: string | undefined, done: string) {
  if (code && /^(duplicate|already)/.test(code)) return `already ${done}`;
  return code?.endsWith('not_found') ? 'no longer available' : `not ${done}`;
}

/** Says "18 invited, 2 already invited", and on request who was left out. `done` is "invited". */
export function reportOutcome({ results }: BulkOutcome, artists: Recipient[], done: string) {
  const counts = new Map<string, number>(results.some(({ ok }) => ok) ? [[done, 0]] : []);
  const failures = results.flatMap(({ artistId, ok, code }) => {
    const reason = ok ? done : reasonFor(code, done);
    counts.set(reason, (counts.get(reason) ?? 0) + 1);
    const artist = artists.find(({ id }) => id === artistId);
    return ok || !artist ? [] : [{ artist, reason }];
  });
  const summary = [...counts].map(([what, count]) => `${formatCount(count)} ${what}`).join(', ');
  const showWho = () => useContactSheet.getState().open({ action: 'outcome', summary, failures });
  toast(
    summary,
    failures.length > 0 ? { action: { label: 'See who', onPress: showWho } } : { tone: 'success' },
  );
}
