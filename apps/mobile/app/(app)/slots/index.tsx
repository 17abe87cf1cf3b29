import { deferred } from '@/components/deferred/deferred';

const ScheduleScreen = deferred((all) => all.ScheduleScreen);

export default function CallSlotsRoute() {
  return <ScheduleScreen back="/schedule" />;
}
