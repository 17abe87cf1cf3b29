import { Screen } from '@/components/ui/Screen';

export default function MessagesRoute() {
  return <Screen title="Messages">{null}</Screen>;
}
