import type { FacetCounts, Term } from '@callboard/contract';
import Plus from 'lucide-react-native/icons/plus';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDebounced } from '@/hooks/useDebounced';
import { useLanguageName, useLanguages } from '@/hooks/useReference';
import { useCountsWithin, useSuggestions } from '@/hooks/useSuggestions';
import { plural } from '@/lib/format';
import { whole, type Topic } from '@/lib/talent/demands';
import { countIn, tidy, type Search } from '@/lib/talent/search';

const MOST_SHOWN = 30;
const LONGEST_TERM = 60;

export const TOPICS: Record<Topic, { title: string; noun: string; example: string }> = {
  skills: { title: 'Skills', noun: 'skill', example: 'Such as stage combat' },
  lang: { title: 'Languages', noun: 'language', example: 'Type a language' },
  credit: { title: 'Worked on', noun: 'credit', example: 'A title, or a role such as lead' },
  q: { title: 'Names', noun: 'name', example: 'Type a name' },
};

type Choice = { value: string; count?: number };

function useChoices(topic: Topic, text: string, search: Search): Choice[] {
  const within = tidy(search);
  // With `all`, a language's count is of those who speak it besides the search's own.
  const facets = useCountsWithin(
    { ...within, langMode: within.lang ? 'all' : undefined },
    topic === 'skills' || topic === 'lang',
  );
  const suggestions = useSuggestions(topic === 'skills' || topic === 'q' ? text : '', within);
  const languages = useLanguages().data ?? [];
  if (topic === 'q')
    return [...new Set(suggestions?.artists.map(({ stageName }) => stageName))].map((value) => ({
      value,
    }));
  if (topic === 'skills') return (text ? suggestions?.skills : facets?.skills) ?? [];
  if (topic === 'credit') return [];
  const spoken: FacetCounts | undefined = facets?.lang;
  const typed = text.toLowerCase();
  return languages
    .filter(({ code, name }) => code === typed || ` ${name.toLowerCase()}`.includes(` ${typed}`))
    .map(({ code }) => ({ value: code, count: countIn(spoken, code) }))
    .sort((a, b) => (b.count ?? 0) - (a.count ?? 0));
}

interface Props {
  topic: Topic;
  title: string;
  /** The search that each choice is counted within. */
  within: Search;
  /** Terms that are not offered, since they are chosen already. */
  taken: Term[];
  onPick: (term: Term) => void;
  onClose: () => void;
}

/** Finds one skill, language, credit or name. */
export function TermSheet({ topic, title, within, taken, onPick, onClose }: Props) {
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  const languageName = useLanguageName();
  const choices = useChoices(topic, useDebounced(text, 80), within)
    .filter(({ value }) => !taken.some((term) => term.text === value))
    .slice(0, MOST_SHOWN);
  const pick = (term: Term) => {
    onClose();
    onPick(term);
  };
  const takesText = topic !== 'lang' && /[\p{L}\p{N}]/u.test(text);
  const pickText = () => pick({ text, whole: false });
  const { noun, example } = TOPICS[topic];
  return (
    <Sheet tall title={title} onClose={onClose}>
      <TextField
        label={`Find a ${noun}`}
        hideLabel
        placeholder={example}
        icon={SearchIcon}
        autoFocus={topic === 'credit' || topic === 'q'}
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={LONGEST_TERM}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={takesText ? pickText : undefined}
      />
      <View>
        {choices.map(({ value, count }) => (
          <ListRow
            key={value}
            label={topic === 'lang' ? languageName(value) : value}
            detail={count === undefined ? undefined : plural(count, 'artist')}
            onPress={() => pick(whole(value))}
          />
        ))}
        {takesText && (
          <ListRow icon={Plus} label={`Any ${noun} with “${text}”`} onPress={pickText} />
        )}
        {choices.length === 0 && !takesText && (
          <Text variant="caption">
            {text === '' ? `Type to find a ${noun}.` : `No ${noun} matches “${text}”.`}
          </Text>
        )}
      </View>
    </Sheet>
  );
}
