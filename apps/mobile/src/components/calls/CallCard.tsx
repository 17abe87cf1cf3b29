import type { CastingCall } from '@callboard/contract';
import { TitleCard } from '@/components/ui/TitleCard';
import { useCategoryName } from '@/hooks/useReference';
import { formatDate, plural } from '@/lib/format';
import { dotted } from '@/lib/talent/labels';
import { placeOf } from './call-text';

interface Props {
  call: CastingCall;
  withProject?: boolean;
  selected?: boolean;
  onPress: () => void;
}

export function CallCard({ call, withProject, ...card }: Props) {
  const categoryName = useCategoryName();
  const { title, status, projectTitle, categoryId, applicationCount, openings, deadline } = call;
  const detail = [withProject && projectTitle, categoryName(categoryId), placeOf(call)];
  const caption = [
    status !== 'draft' && plural(applicationCount, 'application'),
    plural(openings, 'opening'),
    status === 'published' && `Closes ${formatDate(deadline)}`,
  ];
  return (
    <TitleCard
      {...{ title, status, ...card }}
      detail={dotted(...detail)}
      caption={dotted(...caption)}
    />
  );
}
