import { savedSearchInput } from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { FormError, FormText } from '@/components/ui/form';
import { Sheet } from '@/components/ui/Sheet';
import { WriteButton } from '@/components/ui/WriteButton';
import { SAVED_SEARCHES } from '@/hooks/useSavedSearches';
import { useSearchSummary } from '@/hooks/useSearchChips';
import { useWrite } from '@/hooks/useWrite';
import type { Search } from '@/lib/talent/search';
import { renameSearch, saveSearch, type NamedSearch } from '@/services/saved-searches';
import { toast } from '@/stores/toast';

const nameInput = savedSearchInput.pick({ name: true });

interface Props {
  title: string;
  name: string;
  hint?: string;
  done: string;
  send: (name: string, idempotencyKey: string) => Promise<unknown>;
  onClose: () => void;
}

function NameSheet({ title, name, hint, done, send, onClose }: Props) {
  const form = useForm({ resolver: zodResolver(nameInput), defaultValues: { name } });
  const write = useWrite({
    send,
    form,
    invalidates: [SAVED_SEARCHES],
    onSuccess: () => {
      onClose();
      toast(done, { tone: 'success' });
    },
  });
  const submit = form.handleSubmit((values) => write.run(values.name));
  return (
    <Sheet
      title={title}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <WriteButton label="Save" loading={write.pending} onPress={() => submit()} />
        </>
      }
    >
      <FormText
        control={form.control}
        name="name"
        label="Name"
        hint={hint}
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}

export function SaveSearchSheet({ search, onClose }: { search: Search; onClose: () => void }) {
  const client = useQueryClient();
  const summary = useSearchSummary()(search);
  // As many whole filters as a name has room for.
  const name = summary.length <= 80 ? summary : summary.slice(0, 80).replace(/ ·[^·]*$/, '');
  return (
    <NameSheet
      title="Save this search"
      name={name}
      hint="Callboard counts the new artists who match it."
      done="Search saved"
      send={(typed, key) => saveSearch(client, typed, search, key)}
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
      send={(name) => renameSearch(saved.id, name)}
      onClose={onClose}
    />
  );
}
