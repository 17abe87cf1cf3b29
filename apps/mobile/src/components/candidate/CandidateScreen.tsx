import { View } from 'react-native';
import { SELECTION_ACTIONS, selectedOf } from '@/components/pipeline/selection-actions';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { nameOf } from '@/components/ui/ArtistRow';
import { Misses } from '@/components/stage/Misses';
import { Passage } from '@/components/ui/Facts';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useCandidate } from '@/hooks/useCandidates';
import { Person } from './Person';
import { Timeline } from './Timeline';

/** One artist for one role. */
export function CandidateScreen({ id }: { id: string }) {
  return (
    <Loaded query={useCandidate(id)} title="Candidate" back="/pipeline">
      {(candidate) => (
        <Screen
          eyebrow={candidate.callTitle ?? candidate.projectTitle}
          title={nameOf(candidate.artist)}
          back="/pipeline"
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
              <Passage label="Cover note" text={candidate.coverNote} />
            </View>
            <View className="gap-4 md:flex-1">
              <Timeline history={candidate.history} />
            </View>
          </View>
        </Screen>
      )}
    </Loaded>
  );
}
