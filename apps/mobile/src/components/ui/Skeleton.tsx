import { ActivityIndicator, View, type ViewProps } from 'react-native';
import { cn } from '@/lib/cn';
import { colors } from '@/theme';

export function Skeleton({ className, ...props }: ViewProps) {
  return <View className={cn('rounded-xl bg-white/[0.07]', className)} {...props} />;
}

export function Spinner() {
  return <ActivityIndicator aria-label="Loading" color={colors.accent} className="py-6" />;
}

export function SkeletonRows({ count = 4 }: { count?: number }) {
  return (
    <View className="gap-3">
      {Array.from({ length: count }, (_, row) => (
        <View key={row} className="flex-row items-center gap-3 rounded-2xl bg-card p-4">
          <Skeleton className="h-12 w-12" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-1/2" />
            <Skeleton className="h-3 w-3/4" />
          </View>
        </View>
      ))}
    </View>
  );
}
