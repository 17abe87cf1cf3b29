import { savedSearchInput } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormError, FormText } from '@/components/ui/form';
import { Sheet } from '@/components/ui/Sheet';
import { WriteButton } from '@/components/ui/WriteButton';
import { useFormWrite } from '@/hooks/useFormWrite';
import { renameSearch, saveSearch, type NamedSearch } from '@/hooks/useSavedSearches';
import type { Write } from '@/hooks/write';
import type { Search } from '@/lib/talent/search';
import { toast } from '@/stores/toast';

const nameInput = savedSearchInput.pick({ name: true });

interface Props<Input, Result> {
  title: string;
  name: string;
  hint?: string;
  done: string;
  write: Write<Input, Result>;
  toInput: (values: { name: string }) => NoInfer<Input>;
  onClose: () => void;
}

function NameSheet<Input, Result>(props: Props<Input, Result>) {
  const { title, name, hint, done, write, toInput, onClose } = props;
  const form = useForm({ resolver: zodResolver(nameInput), defaultValues: { name } });
  const { submit, pending } = useFormWrite(write, {
    form,
    toInput,
    onSuccess: () => {
      onClose();
      toast(done, { tone: 'success' });
    },
  });
  return (
    <Sheet
      title={title}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <WriteButton label="Save" loading={pending} onPress={submit} />
        </>
      }
    >
      <FormText
        control={form.control}
        name="name"
        label="Name"
        hint={hint}
        selectTextOnFocus
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

interface SaveProps {
  search: Search;
  summary: string;
  onClose: () => void;
}

export function SaveSearchSheet({ search, summary, onClose }: SaveProps) {
  // As many whole filters as a name has room for.
  const name = summary.length <= 80 ? summary : summary.slice(0, 80).replace(/ ·[^·]*$/, '');
  return (
    <NameSheet
      title="Save this search"
      name={name}
      hint="Callboard counts the new artists who match it."
      done="Search saved"
      write={saveSearch}
      toInput={(values) => ({ ...values, search })}
      onClose={onClose}
    />
  );
}

export function RenameSearchSheet({ saved, onClose }: { saved: NamedSearch; onClose: () => void }) {
  return (
    <NameSheet
      title="Rename search"
      name={saved.name}
      done="Search renamed"
      write={renameSearch}
      toInput={(values) => ({ ...values, id: saved.id })}
      onClose={onClose}
    />
  );
}
