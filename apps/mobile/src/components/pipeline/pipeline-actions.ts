import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Printer from 'lucide-react-native/icons/printer';
import Search from 'lucide-react-native/icons/search';
import Trophy from 'lucide-react-native/icons/trophy';
import Video from 'lucide-react-native/icons/video';
import { EXPORT_LIST, ExportSheet } from '@/components/paper/ExportSheet';
import { ListFacesSheet, PRINT_FACES } from '@/components/paper/FacesSheets';
import { answersLink, castLink } from '@/components/stage/stages';
import { LIST_LINKS } from '@/components/review-links/actions';
import type { MenuAction } from '@/components/ui/ActionMenu';
import type { PipelineFilters } from '@/hooks/usePipeline';
import { talentLink, talentLinkForCall } from '@/lib/talent/links';

/** The whole list on screen. */
export interface Listed {
  filters: PipelineFilters;
  /** The project that the filters keep to, directly or through a call. */
  projectId: string | undefined;
}

export const findTalentFor = ({ callId }: PipelineFilters) =>
  router.navigate(callId ? talentLinkForCall(callId) : talentLink());

/** The menu in the pipeline's header. */
export const PIPELINE_ACTIONS: MenuAction<Listed>[] = [
  {
    icon: Trophy,
    label: 'Cast board',
    when: ({ projectId }) => projectId,
    run: ({ projectId }) => projectId && router.push(castLink(projectId)),
  },
  {
    icon: Video,
    label: 'Tapes and answers',
    when: ({ filters }) => filters.callId,
    run: ({ filters }) => filters.callId && router.push(answersLink(filters.callId)),
  },
  {
    icon: Megaphone,
    label: 'Open the call',
    when: ({ filters }) => filters.callId,
    run: ({ filters }) => router.push(`/calls/${filters.callId}`),
  },
  LIST_LINKS,
  { icon: Search, label: 'Find talent', run: ({ filters }) => findTalentFor(filters) },
  { icon: Printer, label: PRINT_FACES, Sheet: ListFacesSheet },
  { icon: FileSpreadsheet, label: EXPORT_LIST, Sheet: ExportSheet },
];
