import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="Something went wrong"
        message="Everything you saved is safe."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </View>
  );
}
