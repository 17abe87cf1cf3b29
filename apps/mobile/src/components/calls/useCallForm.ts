import {
  ageRangeProblems,
  callInput,
  type BusinessProfile,
  type CallInput,
  type CastingCall,
} from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useForm, type DefaultValues } from 'react-hook-form';
import { toDateValue } from '@/components/ui/date-value';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { cacheRecord } from '@/hooks/useWorkflow';
import { useWrite } from '@/hooks/useWrite';
import { goBack } from '@/lib/navigation';
import { refreshWork } from '@/services/query-client';
import { calls } from '@/services/workflow';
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

interface Save {
  input: CallInput;
  publish: boolean;
}

export function useCallForm(source: CallSource) {
  const { call } = source;
  const client = useQueryClient();
  const form = useForm<CallInput>({
    resolver: zodResolver(callInput),
    defaultValues: source.call ? undefined : blankCall(source.projectId, source.profile),
    values: call && callInput.parse(call),
    resetOptions: { keepDirtyValues: true },
  });
  const release = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);
  // A new call is saved as a draft first. If publishing it is refused, the next try edits that draft.
  const savedId = useRef(call?.id);

  function leave() {
    release();
    if (call) goBack(`/calls/${call.id}`);
    else router.replace(`/calls/${savedId.current}`);
  }

  const write = useWrite({
    form,
    send: async ({ input, publish }: Save, key) => {
      if (savedId.current === undefined) {
        const draft = await calls.create(input, key);
        savedId.current = draft.id;
        if (!publish) return draft;
        void refreshWork(client);
      }
      const { projectId, ...fields } = input;
      return calls.change(savedId.current, publish ? { ...fields, status: 'published' } : fields);
    },
    onSuccess: (saved, { publish }) => {
      cacheRecord(client, calls, saved);
      const kept = saved.status === 'draft' ? 'Draft saved' : 'Changes saved';
      toast(publish ? 'Call published' : kept, { tone: 'success' });
      leave();
    },
  });

  function hasValidAges(input: CallInput) {
    const problems = ageRangeProblems(input);
    for (const name of ['ageMax', 'ageMin'] as const)
      if (problems[name]) form.setError(name, { message: problems[name] }, { shouldFocus: true });
    return !problems.ageMin && !problems.ageMax;
  }

  const submit = (publish: boolean) =>
    form.handleSubmit(async (input) => {
      const isPublic = publish || call?.status === 'published';
      if (!write.pending && (!isPublic || hasValidAges(input))) await write.run({ input, publish });
    })();

  return {
    form,
    leave,
    save: () => submit(false),
    publish: () => submit(true),
    saving: write.pending && !write.input?.publish,
    publishing: write.pending && write.input?.publish,
  };
}
