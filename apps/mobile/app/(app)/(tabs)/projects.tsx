import { Screen } from '@/components/ui/Screen';

export default function ProjectsRoute() {
  return <Screen title="Projects">{null}</Screen>;
}
