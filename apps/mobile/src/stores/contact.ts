import type { Annotation, ArtistCard, Slot } from '@callboard/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import Star from 'lucide-react-native/icons/star';
import Video from 'lucide-react-native/icons/video';
import { create } from 'zustand';
import { onSessionEnd } from './session';

export const CONTACT_ACTIONS = {
  shortlist: { label: 'Shortlist', icon: Star },
  invite: { label: 'Invite', icon: Send },
  ask: { label: 'Ask', icon: Video },
  message: { label: 'Message', icon: MessageCircle },
  schedule: { label: 'Schedule', icon: CalendarPlus },
};
export type ContactAction = keyof typeof CONTACT_ACTIONS;

export type Recipient = Pick<ArtistCard, 'id' | 'stageName' | 'photoUrl'>;

export interface ContactRequest {
  action: ContactAction;
  /** Scheduling takes the first. */
  artists: Recipient[];
  callId?: string | null;
  projectId?: string | null;
  /** What a message begins as. */
  draft?: string;
  /** Runs after a successful send. */
  onDone?: () => void;
}

interface Failure {
  artist: Recipient;
  reason: string;
}

export type OpenSheet =
  | ContactRequest
  | { action: 'annotate'; artist: Recipient; current: Annotation }
  | { action: 'tag'; artists: (Recipient & { tags?: string[] })[]; onDone: () => void }
  | { action: 'reschedule'; slot: Slot }
  | { action: 'outcome'; summary: string; failures: Failure[] };

export const useContactSheet = create<{
  current: OpenSheet | null;
  open: (sheet: OpenSheet) => void;
  /** Names its sheet, so that a slow reply cannot close one that was opened later. */
  close: (sheet: OpenSheet) => void;
}>((set) => ({
  current: null,
  open: (current) => set({ current }),
  close: (sheet) => set(({ current }) => ({ current: current === sheet ? null : current })),
}));

onSessionEnd(() => useContactSheet.setState({ current: null }));

/** Returns the function that opens a contact sheet over the current screen. */
export const useContact = () => useContactSheet(({ open }) => open);
