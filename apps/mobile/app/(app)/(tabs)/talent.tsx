import { Screen } from '@/components/ui/Screen';

export default function TalentRoute() {
  return <Screen title="Talent">{null}</Screen>;
}
