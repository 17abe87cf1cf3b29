import type { CastingCall } from '@callboard/contract';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { SelectField } from '@/components/ui/ChoiceField';
import { useAllCalls, useCall } from '@/hooks/useCalls';

const isPublished = (call: CastingCall) => call.status === 'published';

/** Which call an action is for: the given one, else the only one there is, until another is chosen. */
export function useCallChoice(initialId?: string | null, fits = isPublished) {
  const [chosenId, setChosenId] = useState(initialId);
  const [asked, setAsked] = useState(false);
  const query = useAllCalls();
  const initial = useCall(initialId).data;
  const options = (query.data ?? (initial ? [initial] : [])).filter(
    (call) => fits(call) || call.id === initialId,
  );
  const onlyOption = options.length === 1 ? options[0] : undefined;
  const call = chosenId ? options.find(({ id }) => id === chosenId) : onlyOption;
  const callId = chosenId ?? call?.id;
  return {
    call,
    callId,
    options,
    query,
    choose: setChosenId,
    error: asked && !callId ? 'Choose a casting call.' : undefined,
    /** The call's id. Without one, the field says that it is needed. */
    require() {
      setAsked(true);
      return callId;
    },
  };
}
type CallChoice = ReturnType<typeof useCallChoice>;

export function CallField({ choice, hint }: { choice: CallChoice; hint?: string }) {
  const { call, options, query, choose, error } = choice;
  const none = query.isSuccess && options.length === 0;
  return (
    <SelectField
      label="Casting call"
      icon={Megaphone}
      placeholder={query.isLoading ? 'Loading…' : none ? 'None published yet' : 'Choose a call'}
      hint={none ? 'Publish a casting call in Projects first.' : hint}
      error={none ? undefined : (error ?? (query.data ? undefined : query.error?.message))}
      options={options.map(({ id, title, projectTitle }) => ({
        value: id,
        label: title,
        detail: projectTitle,
      }))}
      value={call?.id}
      onChange={choose}
    />
  );
}
