import type { PipelineRow } from '@callboard/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { firmClashes, takesDates } from '@/components/stage/decisions';
import { nameOf } from '@/components/ui/ArtistRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { statusLabel, statusName } from '@/components/ui/StatusBadge';
import { useCastRole } from '@/hooks/useCast';
import { describeCancellations } from '@/lib/cancellations';
import { formatDates, plural } from '@/lib/format';

const MAX_CLASHES = 5;

/** Other roles that have these artists on the same working dates. It warns, and never blocks. */
export function ClashWarning({ rows }: { rows: PipelineRow[] }) {
  const lines = rows.flatMap((row) =>
    firmClashes(row, rows).map(({ stage, callTitle, projectTitle, workStart, workEnd }) => {
      const standing = takesDates(stage) ? statusLabel(stage) : 'selected';
      return `${nameOf(row.artist)} is also ${standing} for ${callTitle} (${projectTitle}), ${formatDates(workStart, workEnd)}.`;
    }),
  );
  if (lines.length === 0) return null;
  const more = lines.length > MAX_CLASHES ? [`And ${lines.length - MAX_CLASHES} more.`] : [];
  const message = ['The working dates clash.', ...lines.slice(0, MAX_CLASHES), ...more].join('\n');
  return <Notice icon={CalendarX} message={message} />;
}

/** Those whose stage has changed under an open sheet. */
export function MovedWarning({ rows, onAccept }: { rows: PipelineRow[]; onAccept: () => void }) {
  if (rows.length === 0) return null;
  const [{ artist, stage }, ...others] = rows;
  const more =
    others.length > 0 ? ` ${plural(others.length, 'other has', 'others have')} moved too.` : '';
  return (
    <Notice
      message={`${nameOf(artist)} has moved to ${statusName(stage)} since you opened this.${more}`}
      action={<Button label="Go on anyway" variant="ghost" size="sm" onPress={onAccept} />}
    />
  );
}

export function CancellationWarning({ rows }: { rows: PipelineRow[] }) {
  const message = describeCancellations(rows);
  return message ? <Notice message={message} /> : null;
}

/** Says so before more are booked for one role than it has room for. */
export function OpeningsWarning({ rows }: { rows: PipelineRow[] }) {
  const role = useCastRole(rows[0]);
  if (!role) return null;
  const others = role.booked.filter(({ id }) => !rows.some((row) => row.id === id));
  const left = role.openings - others.length;
  if (rows.filter(({ callId }) => callId === role.callId).length <= left) return null;
  const message =
    left > 0
      ? `${role.title} has ${plural(left, 'opening')} left, for whoever you selected first.`
      : `${role.title} is fully booked. Release someone first, or keep them as a backup.`;
  return <Notice message={message} />;
}
