import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import History from 'lucide-react-native/icons/history';
import Quote from 'lucide-react-native/icons/quote';
import { NewMatches } from '@/components/saved-searches/NewMatches';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useMe } from '@/hooks/useMe';
import { useRecentSearches } from '@/hooks/useRecentSearches';
import { useOpenSavedSearch, useSavedSearches } from '@/hooks/useSavedSearches';
import { useSearchSummary } from '@/hooks/useSearchChips';
import { contextOf, searchKey } from '@/lib/talent/search';
import { Group, type PanelControl } from './panel';

const SAVED_SHOWN = 3;

const exampleBriefs = (city?: string) => [
  `actress in her 30s ${city ? `near ${city}` : 'who speaks English'}`,
  'male models over 6 ft, under 30',
  'singer or dancer, Hindi a must, guitar a plus',
];

/** What an empty field offers: recent searches, saved ones, and how a brief can be put. */
export function Starters({ search, onChange, onBrief, onLeave }: PanelControl) {
  const { recent, forget } = useRecentSearches();
  const saved = useSavedSearches().data ?? [];
  const openSaved = useOpenSavedSearch();
  const summaryOf = useSearchSummary();
  const city = useMe().data?.profile?.city;
  const link = { variant: 'ghost', size: 'sm', className: '-my-2 -mr-3' } as const;
  return (
    <>
      <Group
        title="Recent searches"
        action={<Button {...link} label="Clear" spoken="Clear recent searches" onPress={forget} />}
      >
        {recent.map((filters) => (
          <ListRow
            key={searchKey(filters)}
            icon={History}
            label={summaryOf(filters)}
            onPress={() => onChange({ ...filters, ...contextOf(search) })}
          />
        ))}
      </Group>
      <Group
        title="Saved searches"
        action={
          <Button
            {...link}
            label="See all"
            spoken="See all saved searches"
            onPress={() => {
              onLeave();
              router.push('/saved-searches');
            }}
          />
        }
      >
        {saved.slice(0, SAVED_SHOWN).map((each) => (
          <ListRow
            key={each.id}
            icon={Bookmark}
            label={each.name}
            trailing={<NewMatches count={each.newMatches} />}
            onPress={() => {
              onLeave();
              openSaved(each);
            }}
          />
        ))}
      </Group>
      <Group title="Paste a notice, or type it as you would say it">
        {exampleBriefs(city).map((brief) => (
          <ListRow key={brief} icon={Quote} label={brief} onPress={() => onBrief(brief)} />
        ))}
      </Group>
    </>
  );
}
