import type { ShortlistEntry } from '@callboard/contract';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { ContactButton } from '@/components/contact/ContactButton';
import { ArtistRow } from '@/components/ui/ArtistRow';
import { IconButton } from '@/components/ui/IconButton';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { useArtistSummary } from '@/hooks/useArtistSummary';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { removeEntry } from '@/hooks/useShortlist';
import { useWriteBlock } from '@/hooks/useWriteBlock';
import { colors } from '@/theme';

interface Props {
  entry: ShortlistEntry;
  callId: string | undefined;
  selected: boolean;
  onOpen: () => void;
  onEdit: () => void;
}

export function EntryRow({ entry, callId, selected, onOpen, onEdit }: Props) {
  const { id, artist, note } = entry;
  const roles = entry.candidates.filter((candidate) => candidate.callId);
  const name = artist?.stageName ?? 'this artist';
  const summaryOf = useArtistSummary();
  const blocked = useWriteBlock();
  const remove = useConfirmedWrite({
    label: 'Remove',
    question: {
      title: `Remove ${name}?`,
      message: `They leave this project’s shortlist${note ? ', and your note is deleted' : ''}.`,
    },
    write: removeEntry,
    input: id,
    confirmation: 'Removed from the shortlist',
  });
  const contact = { artist, callId, size: 'sm', className: 'px-3' } as const;
  return (
    <ArtistRow
      {...{ artist, selected }}
      detail={summaryOf(artist)}
      caption={roles.length === 0 ? 'Any role' : undefined}
      onPress={artist ? onOpen : undefined}
    >
      {roles.length > 0 && (
        <View role="list" aria-label={`Roles of ${name}`} className="gap-1.5">
          {roles.map(({ id, callTitle, stage }) => (
            <View key={id} role="listitem" className="flex-row items-center gap-2">
              <Text variant="caption" numberOfLines={1} className="flex-1 text-ink">
                {callTitle}
              </Text>
              <StatusBadge status={stage} />
            </View>
          ))}
        </View>
      )}
      {note ? (
        <Text
          variant="caption"
          numberOfLines={4}
          className="rounded-lg bg-white/5 px-3 py-2 text-ink"
        >
          {note}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        <ContactButton action="invite" {...contact} />
        <ContactButton action="schedule" {...contact} />
        <View className="grow flex-row justify-end">
          <IconButton
            icon={NotebookPen}
            label={`Edit note and roles for ${name}`}
            color={colors.muted}
            onPress={onEdit}
          />
          <IconButton
            icon={Trash}
            label={`Remove ${name}`}
            color={colors.muted}
            blocked={blocked}
            onPress={remove.ask}
          />
        </View>
      </View>
    </ArtistRow>
  );
}
