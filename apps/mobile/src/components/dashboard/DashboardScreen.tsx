import dayjs from 'dayjs';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { ProfileGate } from '@/components/ui/ProfileGate';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDashboard } from '@/hooks/useDashboard';
import { useMe } from '@/hooks/useMe';
import { dotted } from '@/lib/talent/labels';
import { colors } from '@/theme';
import { FINDER_PROMPT } from './finder-prompt';
import { Overview } from './Overview';

const partOfDay = (hour: number) => (hour < 12 ? 'morning' : hour < 17 ? 'afternoon' : 'evening');

export function DashboardScreen() {
  const query = useDashboard();
  const company = useMe().data?.profile?.companyName;
  const now = dayjs();
  return (
    <Screen wash width="page">
      <View className="gap-3 pt-2 md:flex-row md:items-end md:gap-6 md:pb-1 md:pt-5">
        <View className="md:flex-1">
          <Text variant="eyebrow" numberOfLines={1} className="text-accent-soft">
            {dotted(now.format('ddd D MMM'), company)}
          </Text>
          <Text variant="display" className="lg:text-[40px] lg:leading-[48px]">
            Good {partOfDay(now.hour())}
          </Text>
        </View>
        <Touchable
          label={FINDER_PROMPT}
          className="min-h-12 flex-row items-center gap-2.5 rounded-xl border border-line bg-black/40 px-3.5 md:w-[34%] md:min-w-[340px]"
          onPress={() => router.push('/find')}
        >
          <Search size={18} color={colors.muted} />
          <Text className="flex-1 py-1 text-muted">{FINDER_PROMPT}</Text>
        </Touchable>
      </View>
      <ProfileGate to="publish calls and contact artists" />
      <QueryState query={query}>{(data) => <Overview data={data} />}</QueryState>
    </Screen>
  );
}
