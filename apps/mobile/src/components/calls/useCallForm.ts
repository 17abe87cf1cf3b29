import {
  rangeProblems,
  callInput,
  type BusinessProfile,
  type CallInput,
  type CastingCall,
} from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useForm, type DefaultValues } from 'react-hook-form';
import { toDateValue } from '@/components/ui/date-value';
import { saveCall } from '@/hooks/useCalls';
import { useFormWrite } from '@/hooks/useFormWrite';
import { useKeptForm } from '@/hooks/useKeptForm';
import { goBack } from '@/lib/navigation';
import { toast } from '@/stores/toast';

export type CallSource =
  { call: CastingCall } | { call?: undefined; projectId: string; profile: BusinessProfile | null };

const blankCall = (
  projectId: string,
  profile: BusinessProfile | null,
): DefaultValues<CallInput> => ({
  projectId,
  title: '',
  categoryId: '',
  description: '',
  gender: 'any',
  ageMin: 18,
  ageMax: 60,
  languages: [],
  mode: 'in_person',
  city: profile?.city ?? '',
  geo: profile?.geo,
  payNote: '',
  deadline: toDateValue(dayjs().add(2, 'week'), 'date'),
  openings: 1,
});

/** A draft may hold a wrong range. */
const publicCall = callInput.superRefine((input, context) => {
  for (const [name, message] of Object.entries(rangeProblems(input)))
    context.addIssue({ code: 'custom', path: [name], message });
});

export function useCallForm(source: CallSource) {
  const { call } = source;
  const publishing = useRef(false);
  const form = useForm<CallInput>({
    resolver(...checked) {
      const isPublic = publishing.current || call?.status === 'published';
      return zodResolver(isPublic ? publicCall : callInput)(...checked);
    },
    defaultValues: source.call ? undefined : blankCall(source.projectId, source.profile),
    values: call && callInput.parse(call),
    resetOptions: { keepDirtyValues: true },
  });
  const release = useKeptForm(form, `call.${source.call ? source.call.id : source.projectId}`);

  function leave(savedId = call?.id) {
    release();
    if (call) goBack(`/calls/${call.id}`);
    else router.replace(`/calls/${savedId}`);
  }

  const write = useFormWrite(saveCall, {
    form,
    toInput: (input) => ({ ...input, id: call?.id, publish: publishing.current }),
    onSuccess(saved, { publish }) {
      const kept = saved.status === 'draft' ? 'Draft saved' : 'Changes saved';
      toast(publish ? 'Call published' : kept, { tone: 'success' });
      leave(saved.id);
    },
  });

  function submit(publish: boolean) {
    publishing.current = publish;
    write.submit();
  }

  return {
    form,
    leave: () => leave(),
    save: () => submit(false),
    publish: () => submit(true),
    saving: write.pending && !write.input?.publish,
    publishing: write.pending && write.input?.publish,
  };
}
