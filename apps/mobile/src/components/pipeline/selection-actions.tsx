import type { PipelineRow } from '@callboard/contract';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { SHARE_SELECTION } from '@/components/review-links/actions';
import Printer from 'lucide-react-native/icons/printer';
import { FacesSheet, PRINT_FACES } from '@/components/paper/FacesSheets';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { CONTACT_ACTIONS, useContactSheet, type Recipient } from '@/stores/contact';
import { AuditionDaySheet } from '@/components/audition/AuditionDaySheet';

/** The candidates that an action is for. */
export interface Selected {
  /** In the order of choosing. */
  rows: PipelineRow[];
  /** Each visible artist once, though one may be chosen for several roles. */
  artists: Recipient[];
  /** Their role, when they share one. */
  callId: string | null | undefined;
  /** Runs after the action succeeds. */
  onDone: () => void;
}

export const selectedOf = (rows: PipelineRow[], onDone = () => {}): Selected => ({
  rows,
  artists: [
    ...new Map(rows.flatMap(({ artist }) => (artist ? [[artist.id, artist]] : []))).values(),
  ],
  callId: new Set(rows.map((row) => row.callId)).size === 1 ? rows[0].callId : undefined,
  onDone,
});

/** Under "More" in the pipeline's selection bar, and in the menu of a candidate's page. */
export const SELECTION_ACTIONS: MenuAction<Selected>[] = [
  {
    icon: CONTACT_ACTIONS.ask.icon,
    label: 'Ask for a tape or answers',
    run: ({ artists, callId, onDone }) =>
      useContactSheet.getState().open({ action: 'ask', artists, callId, onDone }),
  },
  {
    icon: CalendarRange,
    label: 'Book an audition day',
    Sheet: ({ artists, callId, onClose, onDone }) => (
      <AuditionDaySheet {...{ artists, callId, onClose }} onBooked={onDone} />
    ),
  },

  SHARE_SELECTION,
  {
    ...CONTACT_ACTIONS.shortlist,
    run: ({ artists, callId, onDone }) =>
      useContactSheet.getState().open({ action: 'shortlist', artists, callId, onDone }),
  },
  { icon: Printer, label: PRINT_FACES, Sheet: FacesSheet },
];
