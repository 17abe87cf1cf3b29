import { Screen } from '@/components/ui/Screen';

export default function DashboardRoute() {
  return <Screen title="Dashboard">{null}</Screen>;
}
