import { ScheduleScreen } from '@/components/schedule/ScheduleScreen';

export default function CallSlotsRoute() {
  return <ScheduleScreen back="/schedule" />;
}
