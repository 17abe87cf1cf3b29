import { useEffect } from 'react';
import { markViewed, useApplication } from './useApplications';
import { useInSight } from './useInSight';
import { useSeen } from './useNotifications';
import { useQuietWrite } from './useWrite';

/** An application that the recruiter is looking at, which is then no longer new. */
export function useOpenedApplication(id: string) {
  useSeen(id);
  const query = useApplication(id);
  const view = useQuietWrite(markViewed);
  // Only a fresh copy counts: "viewed" would also undo a decision made on another device.
  const isFresh = query.isSuccess && !query.isFetching;
  const firstOpen = useInSight() && isFresh && query.data.status === 'new';
  useEffect(() => {
    if (firstOpen) view(id);
  }, [firstOpen, id, view]);
  return query;
}
