import { useConfirmedWrite, type ConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { WriteButton } from './WriteButton';

export function DangerButton<Input, Result>({
  className = 'md:self-start',
  ...options
}: ConfirmedWrite<Input, Result> & { className?: string }) {
  const { ask, pending } = useConfirmedWrite(options);
  return (
    <WriteButton
      label={options.label}
      variant="danger"
      className={className}
      loading={pending}
      onPress={ask}
    />
  );
}
