import {
  rangeProblems,
  roleInput,
  type BusinessProfile,
  type CastingCall,
  type RoleInput,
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

export const blankRole = (
  profile: BusinessProfile | null | undefined,
): DefaultValues<RoleInput> => ({
  title: '',
  categoryId: '',
  description: '',
  gender: 'any',
  ageMin: 18,
  ageMax: 60,
  languages: [],
  langMode: 'any',
  skills: [],
  niceSkills: [],
  heightMin: null,
  heightMax: null,
  workStart: null,
  workEnd: null,
  listed: true,
  mode: 'in_person',
  city: profile?.city ?? '',
  geo: profile?.geo,
  payNote: '',
  deadline: toDateValue(dayjs().add(2, 'week'), 'date'),
  openings: 1,
});

/** A draft may hold a wrong range. */
const publicCall = roleInput.superRefine((input, context) => {
  for (const [name, message] of Object.entries(rangeProblems(input)))
    context.addIssue({ code: 'custom', path: [name], message });
});

export function useCallForm(source: CallSource) {
  const { call } = source;
  const publishing = useRef(false);
  const form = useForm<RoleInput>({
    resolver(...checked) {
      const isPublic = publishing.current || call?.status === 'published';
      return zodResolver(isPublic ? publicCall : roleInput)(...checked);
    },
    defaultValues: source.call ? undefined : blankRole(source.profile),
    values: call && roleInput.parse(call),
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
    toInput: (input) => ({
      ...input,
      projectId: (source.call ?? source).projectId,
      id: call?.id,
      publish: publishing.current,
    }),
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
