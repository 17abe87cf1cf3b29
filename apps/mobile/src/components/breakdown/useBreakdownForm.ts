import {
  breakdownRequest,
  projectInput,
  roleInput,
  type BreakdownRole,
  type RoleInput,
} from '@callboard/contract';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { blankRole } from '@/components/calls/useCallForm';
import { createDrafts, readBreakdown } from '@/hooks/useBreakdown';
import { useFormWrite } from '@/hooks/useFormWrite';
import { useKeptForm } from '@/hooks/useKeptForm';
import { useMe } from '@/hooks/useMe';
import { plural } from '@/lib/format';
import { searchOfReading } from '@/lib/talent/places';
import type { Search } from '@/lib/talent/search';
import { useBreakdownText } from '@/stores/breakdown';
import { toast } from '@/stores/toast';

/** A search can say more than a call, such as "singer or dancer", so it is kept until the role is corrected. */
export interface ReadRole {
  call: RoleInput;
  search?: Search;
}

interface Values {
  text: string;
  projectTitle: string;
  roles: ReadRole[];
}

export function useBreakdownForm(projectId: string | undefined) {
  const profile = useMe().data?.profile;
  const form = useForm<Values>({ defaultValues: { text: '', projectTitle: '', roles: [] } });
  const release = useKeptForm(form, `breakdown.${projectId ?? 'new'}`);
  const roles = useWatch({ control: form.control, name: 'roles' });
  const setRoles = (next: ReadRole[]) => form.setValue('roles', next, { shouldDirty: true });
  const refuse = (name: keyof Values | 'root', message = '') =>
    void form.setError(name, { message });

  const toRole = (role: BreakdownRole): ReadRole => ({
    // A role that lacks a category or a place says so on its card.
    call: { ...blankRole(profile), ...role.call } as RoleInput,
    search: searchOfReading(role),
  });

  const reading = useFormWrite(readBreakdown, {
    form,
    toInput({ text }) {
      const { data, error } = breakdownRequest.safeParse({ text });
      return data?.text ?? refuse('text', error?.issues[0].message);
    },
    onSuccess({ title, roles: found }) {
      if (found.length === 0)
        return refuse('text', 'No role was found. Say who is wanted, a role to a line.');
      form.setValue('projectTitle', title ?? '', { shouldDirty: true });
      setRoles(found.map(toRole));
    },
  });

  const { submit: read } = reading;
  const { setValue } = form;
  useEffect(() => {
    const { text } = useBreakdownText.getState();
    if (!text) return;
    useBreakdownText.setState({ text: '' });
    setValue('text', text, { shouldDirty: true });
    read();
  }, [read, setValue]);

  const saving = useFormWrite(createDrafts, {
    form,
    toInput({ projectTitle, roles: kept }) {
      const calls = kept.map(({ call }) => call);
      const unfinished = calls.find((call) => !roleInput.safeParse(call).success);
      if (unfinished) return refuse('root', `Correct “${unfinished.title}” first.`);
      if (projectId) return { projectId, calls };
      const { error } = projectInput.safeParse({ title: projectTitle });
      return error ? refuse('projectTitle', error.issues[0].message) : { projectTitle, calls };
    },
    onSuccess({ id }, { calls }) {
      release();
      toast(`${plural(calls.length, 'draft call')} made`, { tone: 'success' });
      router.dismissTo(`/projects/${id}`);
    },
  });

  function correct(place: number, call: RoleInput) {
    form.clearErrors('root');
    setRoles(roles.map((role, at) => (at === place ? { call } : role)));
  }

  return { form, roles, setRoles, correct, reading, saving };
}
