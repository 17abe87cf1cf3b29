import type { ArtistCard } from '@callboard/contract';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAnnotation } from '@/hooks/useAnnotations';
import { showSearch } from '@/lib/talent/links';
import { useContact } from '@/stores/contact';
import { toast } from '@/stores/toast';
import { Section } from './Section';
import { Tags } from './Tags';

/** The recruiter's lasting tags and note, and the way to more artists like this one. */
export function OwnNotes({ artist, callId }: { artist: ArtistCard; callId?: string }) {
  const { data: current, refetch } = useAnnotation(artist.id);
  const contact = useContact();
  const written = current && (current.tags.length > 0 || current.note !== '');
  function edit() {
    // An empty form would overwrite a note that has not arrived.
    if (current) return contact({ action: 'annotate', artist, current });
    toast('Your tags and note haven’t loaded yet.');
    void refetch();
  }
  const look = { variant: 'secondary', size: 'sm', className: 'grow px-2.5' } as const;
  return (
    <View className="gap-3">
      {written && (
        <Section title="Your tags and note" aside="Only you see these">
          {current.tags.length > 0 && <Tags names={current.tags} />}
          {current.note !== '' && <Text selectable>{current.note}</Text>}
        </Section>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...look}
          icon={Tag}
          label={written ? 'Edit tags or note' : 'Tag or note'}
          onPress={edit}
        />
        <Button
          {...look}
          icon={Users}
          label="More like this"
          onPress={() => showSearch({ like: artist.id, callId })}
        />
      </View>
    </View>
  );
}
