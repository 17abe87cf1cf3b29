import type { CastRole } from '@callboard/contract';
import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import Users from 'lucide-react-native/icons/users';
import { LIST_LINKS, SHARE_CAST } from '@/components/review-links/actions';
import { CastFacesSheet, PRINT_FACES } from '@/components/paper/FacesSheets';
import { pipelineLink } from '@/components/stage/stages';
import type { MenuAction } from '@/components/ui/ActionMenu';

export interface Cast {
  projectId: string;
  projectTitle: string;
  roles: CastRole[];
}

/** The menu in the cast board's header. */
export const CAST_ACTIONS: MenuAction<Cast>[] = [
  SHARE_CAST,
  LIST_LINKS,
  {
    icon: Users,
    label: 'Everyone in the pipeline',
    run: ({ projectId }) => router.push(pipelineLink({ projectId })),
  },
  { icon: Printer, label: PRINT_FACES, Sheet: CastFacesSheet },
];
