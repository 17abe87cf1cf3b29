import { endOf, type Attendance, type Slot } from '@callboard/contract';

const SEEN_EARLY_MS = 12 * 3_600_000;

/** As the API has it: someone may be seen early, but is no no-show before their time. */
export const canMark = ({ start }: Slot, mark: Attendance, now: number) =>
  Date.parse(start) <= now + (mark === 'came' ? SEEN_EARLY_MS : 0);

/** A day's slots, in order, by where they stand at `now`. A group shares its start, and its part. */
export function sortIntoTurns(slots: Slot[], now: number) {
  const over = slots.filter((slot) => endOf(slot) <= now);
  const toCome = slots.filter(({ start }) => Date.parse(start) > now);
  const isNext = ({ start }: Slot) => start === toCome[0].start;
  const isLatest = ({ start }: Slot) => start === over.at(-1)?.start;
  return {
    on: slots.filter((slot) => !over.includes(slot) && !toCome.includes(slot)),
    next: toCome.filter(isNext),
    later: toCome.filter((slot) => !isNext(slot)),
    before: over.filter(isLatest),
    earlier: over.filter((slot) => !isLatest(slot)),
  };
}
