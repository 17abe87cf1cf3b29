import { useCall } from './useCalls';
import { useAllProjects } from './useProjects';

/** The title of the call or project that a list is narrowed to. */
export function useScopeTitle({ callId, projectId }: { callId?: string; projectId?: string }) {
  const call = useCall(callId).data;
  const project = useAllProjects(projectId !== undefined).data?.find(({ id }) => id === projectId);
  return call?.title ?? project?.title;
}
