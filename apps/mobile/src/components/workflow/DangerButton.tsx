import { WriteButton } from '@/components/ui/WriteButton';
import { useConfirmedWrite, type ConfirmedWrite } from '@/hooks/useConfirmedWrite';

export function DangerButton({
  className = 'md:self-start',
  ...write
}: ConfirmedWrite & { className?: string }) {
  const { ask, pending } = useConfirmedWrite(write);
  return (
    <WriteButton
      label={write.label}
      variant="danger"
      className={className}
      loading={pending}
      onPress={ask}
    />
  );
}
