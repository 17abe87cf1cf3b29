import { useEffect, useRef } from 'react';
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';
import { setFormDraft, useFormDrafts } from '@/stores/form-drafts';
import { toast } from '@/stores/toast';
import { useDiscardGuard } from './useDiscardGuard';

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/**
 * Keeps a screen's edits, over a restart too, until they are saved or knowingly discarded. `name`
 * tells the form and its record from all others. Call the result before leaving after a save.
 */
export function useKeptForm<Values extends FieldValues, Checked>(
  form: UseFormReturn<Values, unknown, Checked>,
  name: string,
) {
  const { setValue, subscribe, formState } = form;
  const finished = useRef(false);

  useEffect(() => {
    const kept = useFormDrafts.getState()[name];
    for (const [field, value] of Object.entries(kept ?? {}))
      setValue(field as Path<Values>, value as PathValue<Values, Path<Values>>, {
        shouldDirty: true,
      });
    if (kept) toast('Your unsaved changes are back');
    return subscribe({
      formState: { values: true },
      callback({ values, defaultValues }) {
        if (finished.current) return;
        const edited = Object.entries(values).filter(
          ([field, value]) => !isSame(value, defaultValues?.[field]),
        );
        setFormDraft(name, edited.length > 0 ? Object.fromEntries(edited) : undefined);
      },
    });
  }, [name, setValue, subscribe]);

  function forget() {
    finished.current = true;
    setFormDraft(name, undefined);
  }
  const release = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0, forget);
  return () => {
    forget();
    release();
  };
}
