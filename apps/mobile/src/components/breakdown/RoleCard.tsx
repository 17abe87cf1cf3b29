import { roleInput } from '@callboard/contract';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { useRoleFacts } from '@/components/calls/useRoleFacts';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { readRoleSearch } from '@/hooks/useBreakdown';
import { useWrite } from '@/hooks/useWrite';
import { formatDate, plural } from '@/lib/format';
import { dotted } from '@/lib/talent/labels';
import { talentLink } from '@/lib/talent/links';
import { colors } from '@/theme';
import type { ReadRole } from './useBreakdownForm';

const GAPS: Record<string, string> = {
  categoryId: 'The notice names no category. Choose one.',
  geo: 'The notice names no place. Choose one.',
};

interface Props extends ReadRole {
  onEdit: () => void;
  onRemove: () => void;
}

export function RoleCard({ call, search, onEdit, onRemove }: Props) {
  const facts = useRoleFacts(call);
  const open = (found: NonNullable<typeof search>) => router.push(talentLink(found));
  const reading = useWrite(readRoleSearch, { onSuccess: open });
  const issue = roleInput.safeParse(call).error?.issues[0];
  const hasAges = call.ageMin > 0 || call.ageMax < 99;
  return (
    <Card className="gap-1.5 pb-2">
      <View className="flex-row items-baseline gap-3">
        <Text variant="heading" className="flex-1">
          {call.title}
        </Text>
        <Text variant="caption">{plural(call.openings, 'opening')}</Text>
      </View>
      <Text>
        {dotted(
          facts.Category,
          call.gender !== 'any' && facts.Gender,
          hasAges && facts.Age,
          facts.Height,
          facts.Languages,
          facts.Skills,
        )}
      </Text>
      {facts['Nice to have'] ? (
        <Text variant="caption">Nice to have: {facts['Nice to have']}</Text>
      ) : null}
      <Text variant="caption">
        {dotted(facts.Location, facts.Dates, facts.Pay, `Apply by ${formatDate(call.deadline)}`)}
      </Text>
      {issue && (
        <Text variant="label" className="text-danger">
          {GAPS[String(issue.path[0])] ?? issue.message}
        </Text>
      )}
      <View className="-mx-3 flex-row flex-wrap items-center">
        <Button
          label="Correct"
          spoken={`Correct ${call.title}`}
          icon={Pencil}
          variant="ghost"
          size="sm"
          onPress={onEdit}
        />
        <Button
          label="Search"
          spoken={`Search for ${call.title}`}
          icon={Search}
          variant="ghost"
          size="sm"
          loading={reading.pending}
          onPress={() => (search ? open(search) : reading.run(call))}
        />
        <IconButton
          once
          icon={Trash}
          label={`Remove ${call.title}`}
          color={colors.muted}
          className="ml-auto"
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}
