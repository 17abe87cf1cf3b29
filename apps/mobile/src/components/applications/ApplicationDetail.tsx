import type { Application } from '@callboard/contract';
import { Misses } from '@/components/stage/Misses';
import { useEffect } from 'react';
import { RecordProfile } from '@/components/artist/RecordProfile';
import { Passage } from '@/components/ui/Facts';
import { Loaded } from '@/components/ui/Loaded';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { markViewed, useApplication } from '@/hooks/useApplications';
import { useInSight } from '@/hooks/useInSight';
import { useSeen } from '@/hooks/useNotifications';
import { useQuietWrite } from '@/hooks/useWrite';
import { formatAgo } from '@/lib/format';
import { DecisionButtons } from './DecisionButtons';
import { useDecision } from './useDecision';

function ApplicationView({ application }: { application: Application }) {
  const { artistId, artist, callId, callTitle, status, coverNote, createdAt } = application;
  const decide = useDecision();
  return (
    <RecordProfile
      {...{ artistId, artist, callId }}
      eyebrow={callTitle}
      title="Application"
      back="/applications"
      actions={<StatusBadge status={status} className="self-center" />}
      footer={status !== 'withdrawn' && <DecisionButtons {...{ application, decide }} />}
    >
      <Misses misses={application.misses} />
      <Passage label={`Applied ${formatAgo(createdAt)}`} text={coverNote || 'No cover note.'} />
    </RecordProfile>
  );
}

export function ApplicationDetail({ id }: { id: string }) {
  useSeen(id);
  const query = useApplication(id);
  const view = useQuietWrite(markViewed);
  // Only a fresh copy counts: "viewed" would also undo a decision made on another device.
  const isFresh = query.isSuccess && !query.isFetching;
  const firstOpen = useInSight() && isFresh && query.data.status === 'new';
  useEffect(() => {
    if (firstOpen) view(id);
  }, [firstOpen, id, view]);
  return (
    <Loaded query={query} title="Application" back="/applications">
      {(application) => <ApplicationView application={application} />}
    </Loaded>
  );
}
