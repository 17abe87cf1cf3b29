import type { CastingCall } from '@callboard/contract';
import { WriteButton } from '@/components/ui/WriteButton';
import { DangerButton } from '@/components/workflow/DangerButton';
import { useLeave } from '@/components/workflow/ListDetail';
import { useWrite } from '@/hooks/useWrite';
import { calls } from '@/services/workflow';
import { toast } from '@/stores/toast';

export function PublishButton({ call }: { call: CastingCall }) {
  const publish = useWrite({
    send: () => calls.change(call.id, { status: 'published' }),
    onSuccess: () => toast('Call published', { tone: 'success' }),
  });
  return (
    <WriteButton
      needsProfile
      label="Publish"
      loading={publish.pending}
      onPress={() => publish.run()}
    />
  );
}

export function CloseCallButton({
  call,
  ...button
}: {
  call: CastingCall;
  className?: string;
  onDone?: () => void;
}) {
  return (
    <DangerButton
      label="Close call"
      {...button}
      question={{
        title: `Close “${call.title}”?`,
        message:
          'It takes no more applications and can’t be reopened. Unanswered invites expire; accepted ones keep their slots.',
        cancel: 'Keep open',
      }}
      send={() => calls.change(call.id, { status: 'closed' })}
      confirmation="Call closed"
    />
  );
}

export function DeleteCallButton({ call }: { call: CastingCall }) {
  const leave = useLeave(`/projects/${call.projectId}`);
  return (
    <DangerButton
      label="Delete call"
      question={{
        title: `Delete “${call.title}”?`,
        message:
          call.status === 'draft'
            ? 'No artist has seen this draft.'
            : 'Its applications are marked withdrawn, its open invites are deleted and its future slots are cancelled.',
      }}
      send={() => calls.remove(call.id)}
      confirmation="Call deleted"
      onDone={leave}
    />
  );
}
