import { Screen } from '@/components/ui/Screen';

export default function ScheduleRoute() {
  return <Screen title="Schedule">{null}</Screen>;
}
