import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export default function NotFound() {
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState
        icon={SearchX}
        title="No such page"
        message="The link may be mistyped or out of date."
      >
        <Button label="Open the dashboard" onPress={() => router.replace('/dashboard')} />
      </EmptyState>
    </View>
  );
}
