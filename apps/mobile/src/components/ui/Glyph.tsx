import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';

interface Props {
  icon: LucideIcon;
  size: number;
  color: string;
}

/** An icon that is not redrawn with its control, of which it is the costliest part. */
export const Glyph = memo(function Glyph({ icon: Icon, ...props }: Props) {
  return <Icon {...props} />;
});
