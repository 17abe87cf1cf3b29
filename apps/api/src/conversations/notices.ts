import { DateTime } from 'luxon';
import type { Notice } from '../db/schema';

function wordNotice(notice: Notice) {
  const { role, city, timeZone } = notice;
  const zone = city ? `${city} time` : 'UTC';
  const when = (instant: string) =>
    DateTime.fromISO(instant, { zone: timeZone ?? 'UTC', locale: 'en-US' }).toFormat(
      "ccc d LLL yyyy 'at' HH:mm",
    );
  if (notice.kind === 'request_reminded') {
    const wanted = notice.wantsTape ? 'self-tape' : 'answers';
    return `A reminder to send your ${wanted} for ${role}, due ${when(notice.dueAt)} (${zone}).`;
  }
  const { kind, type, ...slot } = notice;
  const place = [slot.place, slot.videoLink].filter(Boolean).join(', ');
  const news = {
    slot_cancelled: 'has been cancelled.',
    slot_moved: `has been moved to ${when(slot.start)}, for ${slot.durationMin} minutes. Please confirm the new time.`,
    slot_relocated: `has a new place: ${place || 'to be announced'}`,
  };
  return `Your ${type} for ${role} on ${when(slot.was)} (${zone}) ${news[kind]}`;
}

/** A message as people read it, whether it was typed or sent by a trigger. */
export const withBody = <Row extends { body: string | null; notice: Notice | null }>({
  notice,
  ...row
}: Row) => ({
  ...row,
  body: notice ? wordNotice(notice) : (row.body ?? ''),
});
