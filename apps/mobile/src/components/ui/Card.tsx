import { View, type ViewProps } from 'react-native';
import { cn } from '@/lib/cn';
import { Touchable, type TouchableProps } from './Touchable';

const CARD = 'rounded-2xl border border-line bg-card p-4';

export function Card({ className, ...props }: ViewProps) {
  return <View className={cn(CARD, className)} {...props} />;
}

/** A card that is one control. For a card with buttons, put a Touchable beside them in a Card. */
export function CardButton({ className, ...props }: TouchableProps) {
  return <Touchable className={cn(CARD, 'web:hover:border-white/25', className)} {...props} />;
}
