import { MAX_FINDER_TEXT, type FinderKind, type FinderResults } from '@callboard/contract';
import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { FINDER_PROMPT } from '@/components/dashboard/finder-prompt';
import { SavedSearches } from '@/components/dashboard/SavedSearches';
import { Rows, Section } from '@/components/dashboard/Section';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useFinder } from '@/hooks/useDashboard';
import { useDebounced } from '@/hooks/useDebounced';
import { goBack } from '@/lib/navigation';
import { talentLinkForBrief } from '@/lib/talent/links';
import { colors } from '@/theme';
import { GROUPS, HitRow } from './HitRow';

interface GroupsProps extends FinderResults {
  only: FinderKind | undefined;
  onOnly: (kind?: FinderKind) => void;
}

function Groups({ groups, only, onOnly }: GroupsProps) {
  return (
    <>
      {groups.length === 0 && (
        <Text className="py-4 text-center text-muted">Nothing in your own work matches.</Text>
      )}
      {groups.map(({ kind, hits, more }) => (
        <Section key={kind} title={GROUPS[kind].title}>
          <Rows>
            {hits.map((hit) => (
              <HitRow key={`${hit.refId}:${hit.artist?.id}:${hit.excerpt}`} kind={kind} hit={hit} />
            ))}
          </Rows>
          {more && !only && (
            <Button
              label={`More ${GROUPS[kind].title.toLowerCase()}`}
              variant="ghost"
              size="sm"
              onPress={() => onOnly(kind)}
            />
          )}
          {more && only && (
            <Text variant="caption" className="pt-3 text-center">
              These are the latest. Add a word to find older ones.
            </Text>
          )}
        </Section>
      ))}
      {only && (
        <Button label="Show every kind" variant="ghost" size="sm" onPress={() => onOnly()} />
      )}
    </>
  );
}

export function FinderScreen() {
  const [text, setText] = useState('');
  const typed = text.trim();
  const [only, setOnly] = useState<FinderKind>();
  function search(next: string) {
    if (next.trim() !== typed) setOnly(undefined);
    setText(next);
  }
  const query = useFinder({ q: useDebounced(typed), kind: only });
  return (
    <Screen width="form" scroll={false}>
      <View className="flex-row items-center gap-1 py-3 pl-2 pr-5 md:pl-7 md:pr-10 md:pt-6">
        <IconButton icon={ArrowLeft} label="Back" onPress={() => goBack('/dashboard')} />
        <TextField
          label="Find"
          hideLabel
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          icon={Search}
          placeholder={FINDER_PROMPT}
          error={
            typed.length > MAX_FINDER_TEXT
              ? `Use at most ${MAX_FINDER_TEXT} characters.`
              : undefined
          }
          value={text}
          onChangeText={search}
          className="flex-1"
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <View className="gap-2 px-5 pb-8 md:px-10">
          {typed ? (
            <>
              <Rows>
                <ListRow
                  label="Search all talent"
                  detail={`“${typed}”`}
                  leading={<IconTile icon={Users} tone="accent" />}
                  trailing={<ChevronRight size={18} color={colors.muted} />}
                  className="py-2.5"
                  onPress={() => router.navigate(talentLinkForBrief(typed))}
                />
              </Rows>
              <QueryState query={query}>
                {({ groups }) => <Groups groups={groups} only={only} onOnly={setOnly} />}
              </QueryState>
            </>
          ) : (
            <>
              <EmptyState
                icon={Search}
                title="One field for everything"
                message="A name, a role, a word from a note or a message. Or a brief, such as “dancer 20-30 near Pune”."
              />
              <SavedSearches />
            </>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}
