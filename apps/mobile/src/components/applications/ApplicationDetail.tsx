import type { Application } from '@callboard/contract';
import { Misses } from '@/components/stage/Misses';
import { RecordProfile } from '@/components/artist/RecordProfile';
import { Passage } from '@/components/ui/Facts';
import { Loaded } from '@/components/ui/Loaded';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useOpenedApplication } from '@/hooks/useOpenedApplication';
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
  const query = useOpenedApplication(id);
  return (
    <Loaded query={query} title="Application" back="/applications">
      {(application) => <ApplicationView application={application} />}
    </Loaded>
  );
}
