import { useWriteBlock } from '@/hooks/useWriteBlock';
import { Button, type ButtonProps } from './Button';

/** A button that changes data: disabled offline, or without a profile where it needs one. */
export function WriteButton({ needsProfile, ...props }: ButtonProps & { needsProfile?: boolean }) {
  return <Button blocked={useWriteBlock(needsProfile)} {...props} />;
}
