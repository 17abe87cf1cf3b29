import { router } from 'expo-router';
import { View } from 'react-native';
import { useDecisionSheets } from '@/components/pipeline/decide/useDecisionSheets';
import { DECISION_LOOKS } from '@/components/stage/decisions';
import { castLink } from '@/components/stage/stages';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { Candidate } from '@/hooks/useCandidates';
import { useCastRole } from '@/hooks/useCast';
import { useDecide } from '@/hooks/useDecide';
import { CONTACT_ACTIONS, useContact, type ContactAction } from '@/stores/contact';
import { nextStep, type NextStep } from './next-step';

/** The likeliest next action, with every other decision and a message beside it. */
export function NextActions({ candidate }: { candidate: Candidate }) {
  const { artist, callId, projectId, futureSlots } = candidate;
  const sheets = useDecisionSheets([candidate]);
  const { decide } = useDecide();
  const openContact = useContact();
  const step = nextStep(candidate, useCastRole(candidate));

  const contact = (action: ContactAction) => ({
    ...CONTACT_ACTIONS[action],
    onPress: () => artist && openContact({ action, artists: [artist], callId, projectId }),
  });

  function buttonFor(next: NextStep) {
    switch (next) {
      case 'choose_role':
        return { ...contact('shortlist'), label: 'Choose a role' };
      case 'shortlist':
        return {
          ...CONTACT_ACTIONS.shortlist,
          onPress: () => decide([candidate], { stage: 'shortlisted' }),
        };
      case 'open_call':
        return { label: 'Open the draft call', onPress: () => router.push(`/calls/${callId}`) };
      case 'open_slot':
        return {
          label: 'Open the slot',
          onPress: () => router.push(`/slots/${futureSlots[0].id}`),
        };
      case 'cast_board':
        return { label: 'Cast board', onPress: () => router.push(castLink(projectId)) };
      case 'invite':
      case 'message':
      case 'schedule':
        return contact(next);
      default: {
        const { label, icon } = DECISION_LOOKS[next];
        return { label, icon, onPress: () => sheets.decide(next, [candidate]) };
      }
    }
  }

  return (
    <View className="flex-row gap-2 md:justify-end">
      {artist && step !== 'message' && (
        <IconButton
          {...contact('message')}
          label={`Message ${artist.stageName}`}
          variant="raised"
          className="h-12 w-12"
        />
      )}
      {callId && (
        <Button
          once
          label="Decide"
          variant="secondary"
          onPress={() => sheets.choose([candidate])}
        />
      )}
      <Button once {...buttonFor(step)} className="flex-1 md:max-w-[260px]" />
      {sheets.sheet}
    </View>
  );
}
