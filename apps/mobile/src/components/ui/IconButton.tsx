import type { LucideIcon } from 'lucide-react-native';
import { cn } from '@/lib/cn';
import { colors } from '@/theme';
import { CountBadge } from './CountBadge';
import { Glyph } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = { plain: '', raised: 'border border-line bg-raised', primary: 'bg-accent' };

interface Props extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  variant?: keyof typeof VARIANTS;
  color?: string;
  count?: number;
}

export function IconButton({
  icon,
  variant = 'plain',
  color = variant === 'primary' ? colors['on-accent'] : colors.ink,
  count = 0,
  className,
  ...props
}: Props) {
  return (
    <Touchable
      className={cn(
        'h-11 w-11 items-center justify-center rounded-xl',
        VARIANTS[variant],
        className,
      )}
      {...props}
    >
      <Glyph icon={icon} size={20} color={color} />
      <CountBadge count={count} className="absolute right-0.5 top-0.5" />
    </Touchable>
  );
}
