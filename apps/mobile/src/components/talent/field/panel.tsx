import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { SearchControl } from '../useSearchRoute';

export interface PanelControl extends SearchControl {
  onBrief: (text: string) => void;
  /** Closes the panel, before going somewhere else. */
  onLeave: () => void;
}

/** Too long to be the start of a name, a skill or a place. */
export const isNotice = (text: string) => text.length > 60 || text.includes('\n');

interface GroupProps {
  title: string;
  action?: ReactNode;
  children: ReactNode[];
}

/** A titled run of suggestions, left out when it has none. */
export function Group({ title, action, children }: GroupProps) {
  if (children.length === 0) return null;
  return (
    <View role="group" aria-label={title}>
      <View className="min-h-6 flex-row items-center justify-between">
        <Text variant="eyebrow">{title}</Text>
        {action}
      </View>
      {children}
    </View>
  );
}
