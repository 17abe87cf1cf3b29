import type { CastingCall, ShortlistEntry } from '@callboard/contract';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { ContactButton } from '@/components/contact/ContactButton';
import { ArtistRow } from '@/components/ui/ArtistRow';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useArtistSummary } from '@/hooks/useArtistSummary';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { removeEntry } from '@/hooks/useShortlist';
import { useWriteBlock } from '@/hooks/useWriteBlock';
import { colors } from '@/theme';

interface Props {
  entry: ShortlistEntry;
  roles: CastingCall[];
  callId: string | undefined;
  selected: boolean;
  onOpen: () => void;
  onEdit: () => void;
}

export function EntryRow({ entry, roles, callId, selected, onOpen, onEdit }: Props) {
  const { id, artist, note } = entry;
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
      caption={roles.map(({ title }) => title).join(', ') || 'Any role'}
      onPress={artist ? onOpen : undefined}
    >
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
