import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import { categoryIcon } from '@/components/ui/category-icons';
import { Avatar } from '@/components/ui/Headshot';
import { ListRow } from '@/components/ui/ListRow';
import { useDebounced } from '@/hooks/useDebounced';
import { useCategoryName } from '@/hooks/useReference';
import { useSuggestions } from '@/hooks/useSuggestions';
import { plural } from '@/lib/format';
import { needing, whole } from '@/lib/talent/demands';
import { dotted } from '@/lib/talent/labels';
import { artistLink } from '@/lib/talent/links';
import { atCity, tidy } from '@/lib/talent/search';
import { searchNear } from '../PlaceSheet';
import { BriefPreview } from './BriefPreview';
import { Group, isNotice, type PanelControl } from './panel';

export function Suggestions({ text, ...panel }: PanelControl & { text: string }) {
  const { search, onChange, onLeave } = panel;
  // Counts keep the current filters, and so does choosing their row.
  const within = tidy({ ...search, q: undefined });
  const suggestions = useSuggestions(useDebounced(isNotice(text) ? '' : text, 80), within);
  const categoryName = useCategoryName();

  return (
    <>
      <BriefPreview text={text} corrections={suggestions?.corrections ?? []} {...panel} />
      {suggestions && (
        <>
          <Group title="Categories">
            {suggestions.categories.map(({ value, count }) => (
              <ListRow
                key={value}
                icon={categoryIcon(value)}
                label={categoryName(value)}
                detail={plural(count, 'artist')}
                onPress={() => onChange({ ...within, category: value })}
              />
            ))}
          </Group>
          <Group title="Skills">
            {suggestions.skills.map(({ value, count }) => (
              <ListRow
                key={value}
                icon={Tag}
                label={value}
                detail={plural(count, 'artist')}
                onPress={() => onChange(needing('skills', whole(value))(within))}
              />
            ))}
          </Group>
          <Group title="Artists">
            {suggestions.artists.map(({ id, stageName, photoUrl, categories, city }) => (
              <ListRow
                key={id}
                leading={<Avatar name={stageName} url={photoUrl} size={40} />}
                label={stageName}
                detail={dotted(categoryName(categories[0]), city)}
                onPress={() => {
                  onLeave();
                  router.push(artistLink(id, search));
                }}
              />
            ))}
          </Group>
          <Group title="Cities">
            {suggestions.cities.map((city) => (
              <ListRow
                key={`${city.name} ${city.geo.lat} ${city.geo.lng}`}
                icon={MapPin}
                label={`Near ${city.name}`}
                detail={[city.region, city.country].filter(Boolean).join(', ')}
                onPress={() => onChange(searchNear(search, [atCity(city)]))}
              />
            ))}
          </Group>
        </>
      )}
    </>
  );
}
