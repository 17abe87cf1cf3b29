import { parseList } from '@callboard/contract';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { createElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { categoryIcon } from '@/components/ui/category-icons';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCall } from '@/hooks/useCalls';
import {
  deleteSearch,
  useOpenSavedSearch,
  useSavedSearches,
  type NamedSearch,
} from '@/hooks/useSavedSearches';
import { useSearchSummary } from '@/hooks/useSearchChips';
import { useWrite } from '@/hooks/useWrite';
import { useWriteBlock } from '@/hooks/useWriteBlock';
import { plural } from '@/lib/format';
import { confirm } from '@/stores/confirm';
import { colors } from '@/theme';
import { RenameSearchSheet } from './NameSheets';
import { NewMatches } from './NewMatches';

function SavedSearchCard({ saved }: { saved: NamedSearch }) {
  const { id, name, search, newMatches } = saved;
  const [renaming, setRenaming] = useState(false);
  const open = useOpenSavedSearch();
  const summary = useSearchSummary()(search);
  const blocked = useWriteBlock();
  const remove = useWrite(deleteSearch);
  const askToDelete = async () => {
    const question = { title: 'Delete this saved search?', message: name, action: 'Delete search' };
    if (await confirm({ ...question, destructive: true })) await remove.run(id);
  };
  const [category] = parseList(search.category);
  const icon = category ? categoryIcon(category) : Bookmark;
  const role = useCall(search.callId).data;
  const news = newMatches ? plural(newMatches, 'new match', 'new matches') : 'No new matches';
  return (
    <Card className="p-0">
      <Touchable
        label={`${name}, ${news}`}
        className="flex-row gap-3 p-4"
        onPress={() => open(saved)}
      >
        <View className="h-11 w-11 items-center justify-center rounded-xl bg-accent/15">
          {createElement(icon, { size: 20, color: colors.accent })}
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{name}</Text>
          {role && (
            <Text variant="label" className="text-accent-soft">
              For {role.title}
            </Text>
          )}
          {summary !== name && <Text variant="caption">{summary}</Text>}
          <View className="mt-1.5 min-h-6 flex-row items-center">
            <NewMatches count={newMatches} />
            {newMatches === 0 && <Text variant="caption">{news}</Text>}
          </View>
        </View>
      </Touchable>
      <View className="absolute bottom-1.5 right-1.5 flex-row">
        <IconButton
          icon={Pencil}
          label={`Rename ${name}`}
          color={colors.muted}
          blocked={blocked}
          onPress={() => setRenaming(true)}
        />
        <IconButton
          icon={Trash2}
          label={`Delete ${name}`}
          color={colors.muted}
          blocked={blocked}
          onPress={askToDelete}
        />
      </View>
      {renaming && <RenameSearchSheet saved={saved} onClose={() => setRenaming(false)} />}
    </Card>
  );
}

export function SavedSearchesScreen() {
  const query = useSavedSearches({ refetchOnMount: 'always' });
  return (
    <Screen title="Saved searches" back="/talent" width="form">
      <QueryState query={query}>
        {(searches) =>
          searches.length > 0 ? (
            <View className="gap-3">
              {searches.map((saved) => (
                <SavedSearchCard key={saved.id} saved={saved} />
              ))}
            </View>
          ) : (
            <EmptyState
              icon={Bookmark}
              title="No saved searches"
              message="Set some filters and tap Save. New artists who match are then counted for you."
            >
              <Button label="Search talent" onPress={() => router.dismissTo('/talent')} />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
