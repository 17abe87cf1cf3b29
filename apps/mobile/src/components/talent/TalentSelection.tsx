import type { SearchHit } from '@callboard/contract';
import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Tag from 'lucide-react-native/icons/tag';
import { SelectionAction, SelectionBar } from '@/components/selection/SelectionBar';
import { useWatchArtists } from '@/hooks/useGoneArtists';
import { firstRows } from '@/hooks/usePagedQuery';
import type { Selection } from '@/hooks/useSelection';
import type { TalentResults } from '@/hooks/useTalentSearch';
import { COMPARE, compareLink } from '@/lib/talent/links';
import type { Search } from '@/lib/talent/search';
import { useContact } from '@/stores/contact';
import { toast } from '@/stores/toast';

interface Props {
  selection: Selection<SearchHit>;
  search: Search;
  results: TalentResults;
  /** The results are still the last search's. */
  stale: boolean;
}

/** The selection outlasts a search, so that it can be gathered from several. */
export function TalentSelection({ selection, search, results, stale }: Props) {
  const { items, add, remove, clear } = selection;
  const { query, first } = results;
  const contact = useContact();
  const listed = () => [...results.items, ...(first?.nearMisses ?? [])];
  useWatchArtists(() => [...new Set([...items, ...listed()].map(({ id }) => id))], remove);

  const compare = () => {
    const ids = items.map(({ id }) => id);
    if (ids.length >= COMPARE.min && ids.length <= COMPARE.max)
      router.push(compareLink(ids, search));
    else toast(`Select ${COMPARE.min} to ${COMPARE.max} artists to compare them.`);
  };
  const tag = () => {
    const artists = items.map((item) => listed().find(({ id }) => id === item.id) ?? item);
    contact({ action: 'tag', artists, onDone: clear });
  };
  const selectFirst = async (count: number) => add(await firstRows<SearchHit>(query, count));
  return (
    <SelectionBar
      artists={items}
      callId={search.callId}
      many={first && !stale ? { total: first.total, selectFirst } : undefined}
      onClear={clear}
    >
      <SelectionAction icon={Tag} label="Tag" onPress={tag} />
      <SelectionAction icon={Columns2} label="Compare" onPress={compare} />
    </SelectionBar>
  );
}
