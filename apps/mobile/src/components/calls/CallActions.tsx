import type { CastingCall } from '@callboard/contract';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { DangerButton } from '@/components/ui/DangerButton';
import { useLeave } from '@/components/ui/ListDetail';
import { WriteButton } from '@/components/ui/WriteButton';
import { closeCall, copyCall, deleteCall, publishCall } from '@/hooks/useCalls';
import { useWrite } from '@/hooks/useWrite';
import { toast } from '@/stores/toast';

export function PublishButton({ call }: { call: CastingCall }) {
  const publish = useWrite(publishCall, {
    onSuccess: () => toast('Call published', { tone: 'success' }),
  });
  return (
    <WriteButton
      needsProfile
      label="Publish"
      loading={publish.pending}
      onPress={() => publish.run(call.id)}
    />
  );
}

export function CopyCallButton({ call }: { call: CastingCall }) {
  const copy = useWrite(copyCall, {
    onSuccess({ id }) {
      toast('Copied as a draft', { tone: 'success' });
      router.push(`/calls/${id}/edit`);
    },
  });
  return (
    <WriteButton
      label="Copy call"
      icon={Copy}
      variant="secondary"
      loading={copy.pending}
      onPress={() => copy.run(call.id)}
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
      write={closeCall}
      input={call.id}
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
      write={deleteCall}
      input={call.id}
      confirmation="Call deleted"
      onDone={leave}
    />
  );
}
