import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Search from 'lucide-react-native/icons/search';
import Trophy from 'lucide-react-native/icons/trophy';
import Video from 'lucide-react-native/icons/video';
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
];
