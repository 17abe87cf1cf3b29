import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '@/theme';
import { ListRow } from './ListRow';

interface Props {
  label: string;
  detail?: string;
  icon: LucideIcon;
  href: Href;
  badge?: ReactNode;
}

/** A line that leads to a related list or record. */
export function LinkRow({ href, badge, ...row }: Props) {
  return (
    <ListRow
      {...row}
      onPress={() => router.push(href)}
      trailing={
        <View className="flex-row items-center gap-2">
          {badge}
          <ChevronRight size={18} color={colors.muted} />
        </View>
      }
    />
  );
}
