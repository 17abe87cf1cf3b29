import { useCall } from './useCalls';
import { useProject } from './useProjects';

/** The title of the call or project that a list is narrowed to. */
export function useScopeTitle({ callId, projectId }: { callId?: string; projectId?: string }) {
  const call = useCall(callId).data;
  const project = useProject(projectId).data;
  return call?.title ?? project?.title;
}
