import {
  DEFAULT_LINK_DAYS,
  MAX_LINK_DAYS,
  MAX_LINK_TITLE,
  reviewLinkInput,
  type PipelineRow,
  type ReviewLink,
} from '@callboard/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { FormChoice, FormError, FormText } from '@/components/ui/form';
import { ProfileGate } from '@/components/ui/ProfileGate';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { WriteButton } from '@/components/ui/WriteButton';
import { useFormWrite } from '@/hooks/useFormWrite';
import { createReviewLink } from '@/hooks/useReviewLinks';
import { formatDate, plural } from '@/lib/format';
import { LinkActions } from './LinkActions';

const schema = reviewLinkInput.omit({ pipelineIds: true });
const LIFETIMES = [3, DEFAULT_LINK_DAYS, 30, MAX_LINK_DAYS].map((value) => ({
  value,
  label: plural(value, 'day'),
}));

interface Props {
  /** In the order in which to show them. */
  rows: PipelineRow[];
  onClose: () => void;
  /** Runs when the sheet closes on a link that it made. */
  onDone?: () => void;
}

function suggestTitle(rows: PipelineRow[]) {
  const shared = (names: (string | null)[]) => (new Set(names).size === 1 && names[0]) || [];
  const names = [rows.map((row) => row.projectTitle), rows.map((row) => row.callTitle)];
  return names.flatMap(shared).join(': ').slice(0, MAX_LINK_TITLE) || 'Candidates';
}

function Made({ link, onClose }: { link: ReviewLink; onClose: () => void }) {
  return (
    <Sheet
      title="Your link is ready"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Card className="p-3">
        <Text selectable variant="label">
          {link.url}
        </Text>
      </Card>
      <LinkActions link={link} />
      <Text variant="caption">
        Anyone who has it can look and vote until {formatDate(link.expiresAt)}. You can revoke it
        under Review links, in the pipeline’s menu.
      </Text>
    </Sheet>
  );
}

export function ShareSheet({ rows, onClose, onDone }: Props) {
  const [made, setMade] = useState<ReviewLink>();
  const shown = rows.flatMap(({ id, artist }) => (artist ? { id, name: artist.stageName } : []));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { title: suggestTitle(rows), expiresInDays: DEFAULT_LINK_DAYS },
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const create = useFormWrite(createReviewLink, {
    form,
    toInput: (values) => ({ ...values, pipelineIds: shown.map(({ id }) => id) }),
    onSuccess: (link) => setMade(link),
  });
  const finish = () => {
    onClose();
    onDone?.();
  };

  if (made) return <Made link={made} onClose={finish} />;
  return (
    <Sheet
      title="Share for votes"
      dirty={isDirty}
      onClose={onClose}
      footer={
        <>
          <FormError control={control} />
          <WriteButton
            needsProfile
            label="Create link"
            loading={create.pending}
            onPress={create.submit}
          />
        </>
      }
    >
      <ProfileGate to="share candidates" onLeave={onClose} />
      <Text variant="caption">
        The link opens in any browser, with no account. It shows profiles, reels and takes, and
        never your notes, ratings or stages.
      </Text>
      <FormText control={control} name="title" label="Title" />
      <FormChoice control={control} name="expiresInDays" label="Open for" options={LIFETIMES} />
      <Field label={shown.length > 1 ? `${shown.length} candidates, in this order` : 'Candidate'}>
        <Text numberOfLines={4}>{shown.map(({ name }) => name).join(', ')}</Text>
      </Field>
    </Sheet>
  );
}
