import { MAX_BRIEF_LENGTH, type Correction } from '@callboard/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { View } from 'react-native';
import { Tags } from '@/components/artist/Tags';
import { CardButton } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useDebounced } from '@/hooks/useDebounced';
import { useSearchChips } from '@/hooks/useSearchChips';
import { useBriefPreview } from '@/hooks/useSuggestions';
import { describe } from '@/lib/talent/criteria';
import { refine } from '@/lib/talent/refine';
import { colors } from '@/theme';
import { ReadAsRoles } from '../ReadAsRoles';
import { ReadingNotes } from '../ReadingNotes';
import { isNotice, type PanelControl } from './panel';

interface Props extends PanelControl {
  text: string;
  corrections: Correction[];
}

/** How the text will be read, and the button that runs it. */
export function BriefPreview({ text, corrections, search, onChange, onBrief, onLeave }: Props) {
  const tooLong = text.length > MAX_BRIEF_LENGTH;
  const brief = useBriefPreview(useDebounced(tooLong ? '' : text, 80));
  const chipsOf = useSearchChips();
  if (tooLong) return <ReadAsRoles {...{ text, onLeave }} />;

  const understood = brief ? chipsOf(brief.search) : [];
  const musts = understood.filter(({ force }) => force === 'must').map(describe);
  // The reading of an earlier text may be shown, but never applied.
  const current = brief?.text === text ? brief : undefined;
  const adds = current && chipsOf(search).length > 0 && understood.length > 0;
  const action = isNotice(text) ? 'Search for this role' : `Search for “${text}”`;
  return (
    <View>
      <CardButton
        label={action.replace(/[“”]/g, '')}
        className="flex-row items-center gap-3 border-accent/40 bg-accent/5 p-3.5"
        onPress={() => onBrief(text)}
      >
        <View className="flex-1 gap-2">
          <Text variant="strong" numberOfLines={2}>
            {action}
          </Text>
          {understood.length > 0 && <Tags names={understood.map(describe)} lit={musts} />}
          <ReadingNotes
            ignored={brief?.ignored}
            corrections={[...(brief?.corrections ?? []), ...corrections]}
          />
        </View>
        <ArrowRight size={20} color={colors.accent} />
      </CardButton>
      {current && <ReadAsRoles {...{ text, onLeave }} roleCount={current.roleCount} />}
      {adds && (
        <ListRow
          icon={ListPlus}
          label="Add to the current search"
          className="mt-1"
          onPress={() => onChange((latest) => refine(latest, current.search))}
        />
      )}
    </View>
  );
}
