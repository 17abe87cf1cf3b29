import type { PipelineRow } from '@callboard/contract';
import { View } from 'react-native';
import { ClashWarning } from '@/components/pipeline/decide/Warnings';
import { SELECTION_ACTIONS, selectedOf } from '@/components/pipeline/selection-actions';
import { isInPlay } from '@/components/stage/decisions';
import { CandidateRequests } from '@/components/requests/CandidateRequests';
import { VoteList } from '@/components/stage/Votes';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { nameOf } from '@/components/ui/ArtistRow';
import { Misses } from '@/components/stage/Misses';
import { Passage } from '@/components/ui/Facts';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useCandidate } from '@/hooks/useCandidates';
import { useOpenedApplication } from '@/hooks/useOpenedApplication';
import { NextActions } from './NextActions';
import { Person } from './Person';
import { Backups, Messages, OtherRoles, Slots } from './Related';
import { Timeline } from './Timeline';
import { Verdict } from './Verdict';

function OpensApplication({ id }: { id: string }) {
  useOpenedApplication(id);
  return null;
}

/** A shortlisting or rejection shows here before the API has it, and "viewed" would undo it. */
const awaitsViewing = (candidate: PipelineRow) =>
  candidate.applicationStatus === 'new' && isInPlay(candidate) && candidate.stage !== 'shortlisted';

/** One artist for one role. */
export function CandidateScreen({ id }: { id: string }) {
  return (
    <Loaded query={useCandidate(id)} title="Candidate" back="/pipeline">
      {(candidate) => (
        <Screen
          eyebrow={candidate.callTitle ?? candidate.projectTitle}
          title={nameOf(candidate.artist)}
          back="/pipeline"
          footer={<NextActions candidate={candidate} />}
          actions={
            candidate.artist && (
              <ActionMenu
                title="Candidate options"
                actions={SELECTION_ACTIONS}
                subject={selectedOf([candidate])}
              />
            )
          }
        >
          <View className="gap-4 md:flex-row md:items-start md:gap-8">
            <View className="gap-4 md:flex-1">
              <Person candidate={candidate} />
              <Misses misses={candidate.misses} />
              {isInPlay(candidate) && <ClashWarning rows={[candidate]} />}
              {candidate.stage === 'declined' && <Backups candidate={candidate} />}
              <Passage label="Cover note" text={candidate.coverNote} />
              <CandidateRequests candidate={candidate} />
            </View>
            <View className="gap-4 md:flex-1">
              <VoteList votes={candidate.votes} />
              <Verdict candidate={candidate} />
              {candidate.callId && (
                <Slots callId={candidate.callId} artistId={candidate.artistId} />
              )}
              <Messages candidate={candidate} />
              <OtherRoles candidate={candidate} />
              <Timeline history={candidate.history} />
            </View>
          </View>
          {awaitsViewing(candidate) && candidate.applicationId && (
            <OpensApplication id={candidate.applicationId} />
          )}
        </Screen>
      )}
    </Loaded>
  );
}
