import { isLive, type Announced, type PipelineRow } from '@callboard/contract';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Handshake from 'lucide-react-native/icons/handshake';
import Pin from 'lucide-react-native/icons/pin';
import Repeat from 'lucide-react-native/icons/repeat';

interface Look {
  label: string;
  icon: LucideIcon;
  detail: string;
  /** Follows a count: "3 put on hold". */
  done: string;
}

export const DECISION_LOOKS: Record<Announced, Look> = {
  callback: { label: 'Call back', icon: Repeat, detail: 'See them again', done: 'called back' },
  hold: { label: 'Hold', icon: Pin, detail: 'Ask them to keep the dates', done: 'put on hold' },
  offered: {
    label: 'Offer',
    icon: Handshake,
    detail: 'Offer them the role',
    done: 'offered the role',
  },
  booked: { label: 'Book', icon: BadgeCheck, detail: 'Fills an opening', done: 'booked' },
  released: { label: 'Release', icon: DoorOpen, detail: 'No longer needed', done: 'released' },
  rejected: { label: 'Reject', icon: Ban, detail: 'Not right for the role', done: 'rejected' },
};

export const isInPlay = ({ callId, stage }: PipelineRow) => callId !== null && isLive(stage);

/** A hold, an offer or a booking takes the artist's working dates. */
export const takesDates = (stage: string) => ['hold', 'offered', 'booked'].includes(stage);

/** The row's other roles that have its dates, or would have once `alongside` are decided too. */
export const firmClashes = ({ clashes }: PipelineRow, alongside: PipelineRow[] = []) =>
  clashes.filter(({ id, stage }) => takesDates(stage) || alongside.some((row) => row.id === id));

export const isDoubleBooked = (row: PipelineRow) =>
  takesDates(row.stage) && firmClashes(row).length > 0;
