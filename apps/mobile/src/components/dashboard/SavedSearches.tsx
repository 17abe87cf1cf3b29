import Bookmark from 'lucide-react-native/icons/bookmark';
import { ListRow } from '@/components/ui/ListRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useOpenSavedSearch, useSavedSearches } from '@/hooks/useSavedSearches';
import { formatCount } from '@/lib/format';
import { Rows, Section } from './Section';

const SHOWN = 3;

export function SavedSearches() {
  const { data = [] } = useSavedSearches();
  const open = useOpenSavedSearch();
  if (data.length === 0) return null;
  const freshest = [...data].sort((a, b) => b.newMatches - a.newMatches).slice(0, SHOWN);
  return (
    <Section title="Saved searches" more={{ href: '/saved-searches', total: data.length }}>
      <Rows>
        {freshest.map((saved) => {
          const news = saved.newMatches > 0 ? `${formatCount(saved.newMatches)} new` : undefined;
          return (
            <ListRow
              key={saved.id}
              icon={Bookmark}
              label={saved.name}
              accessibilityHint={news}
              trailing={news && <StatusBadge status="new" label={news} className="self-center" />}
              onPress={() => open(saved)}
            />
          );
        })}
      </Rows>
    </Section>
  );
}
