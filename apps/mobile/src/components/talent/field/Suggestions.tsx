import { RADIUS_KM } from '@callboard/contract';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import { View } from 'react-native';
import { Tags } from '@/components/artist/Tags';
import { CardButton } from '@/components/ui/Card';
import { categoryIcon } from '@/components/ui/category-icons';
import { Avatar } from '@/components/ui/Headshot';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useDebounced } from '@/hooks/useDebounced';
import { useCategoryName } from '@/hooks/useReference';
import { useSearchChips } from '@/hooks/useSearchChips';
import { useSuggestions } from '@/hooks/useSuggestions';
import { plural } from '@/lib/format';
import { dotted } from '@/lib/talent/labels';
import { artistLink } from '@/lib/talent/links';
import { atCity, refine, tidy, withSkill } from '@/lib/talent/search';
import { colors } from '@/theme';
import { ReadingNotes } from '../ReadingNotes';
import { Group, type PanelControl } from './panel';

export function Suggestions({
  text,
  search,
  onChange,
  onBrief,
  onLeave,
}: PanelControl & { text: string }) {
  const settled = useDebounced(text, 80);
  // Counts keep the current filters, and so does choosing their row.
  const within = tidy({ ...search, q: undefined });
  const { brief, suggestions } = useSuggestions(settled, within);
  const categoryName = useCategoryName();
  const chipsOf = useSearchChips();
  const understood = brief ? chipsOf(brief.search).map(({ label }) => label) : [];

  return (
    <>
      <View>
        <CardButton
          label={`Search for ${text}`}
          className="flex-row items-center gap-3 border-accent/40 bg-accent/5 p-3.5"
          onPress={() => onBrief(text)}
        >
          <View className="flex-1 gap-2">
            <Text variant="strong" numberOfLines={2}>
              Search for “{text}”
            </Text>
            {understood.length > 0 && <Tags names={understood} lit={understood} />}
            <ReadingNotes
              ignored={brief?.ignored}
              corrections={[...(brief?.corrections ?? []), ...(suggestions?.corrections ?? [])]}
            />
          </View>
          <ArrowRight size={20} color={colors.accent} />
        </CardButton>
        {brief && understood.length > 0 && chipsOf(search).length > 0 && (
          <ListRow
            icon={ListPlus}
            label="Add to the current search"
            className="mt-1"
            onPress={() => onChange(refine(search, brief.search))}
          />
        )}
      </View>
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
                onPress={() => onChange({ ...within, skills: withSkill(within.skills, value) })}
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
                onPress={() => onChange({ radiusKm: RADIUS_KM.near, ...search, ...atCity(city) })}
              />
            ))}
          </Group>
        </>
      )}
    </>
  );
}
