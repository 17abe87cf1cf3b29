import type { BulkOutcome, CandidateOutcomes, PipelineRow, SkipCode } from '@callboard/contract';
import { formatCount } from '@/lib/format';
import { useContactSheet, type Recipient } from '@/stores/contact';
import { toast } from '@/stores/toast';

const REASONS: Partial<Record<string, string>> = {
  not_found: 'no longer available',
  already_invited: 'already invited',
  already_asked: 'already asked this',
  call_closed: 'not up for this closed call',
  call_not_published: 'not up for this draft call',
  already_shortlisted: 'already shortlisted',
  already_booked: 'with a slot already',
  no_time_left: 'with no time left',
  wrong_state: 'not in play for a role',
  openings_full: 'with no opening left',
  stage_changed: 'moved to another stage meanwhile',
  too_long: 'too long with their name',
} satisfies Record<
  SkipCode | 'no_time_left' | 'already_booked' | 'wrong_state' | 'openings_full' | 'stage_changed',
  string
>;

/** Says "18 invited, 2 already invited", and on request who was left out. `done` is "invited". */
export function reportOutcome({ results }: BulkOutcome, artists: Recipient[], done: string) {
  const counts = new Map<string, number>(results.some(({ ok }) => ok) ? [[done, 0]] : []);
  const failures = results.flatMap(({ artistId, ok, code }) => {
    const reason = ok ? done : (REASONS[code ?? ''] ?? `not ${done}`);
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

/** The same for a decision about candidates. */
export function reportDecision({ results }: CandidateOutcomes, rows: PipelineRow[], done: string) {
  const byArtist = results.map(({ id, ...outcome }) => ({
    ...outcome,
    artistId: rows.find((row) => row.id === id)?.artistId ?? id,
  }));
  reportOutcome(
    { results: byArtist },
    rows.flatMap(({ artist }) => artist ?? []),
    done,
  );
}
