import { printTerm, type SearchFacets, type Term } from '@callboard/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/artist/Section';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { useLanguageName } from '@/hooks/useReference';
import { termName } from '@/lib/talent/criteria';
import {
  demandsOf,
  FORCES,
  keyOf,
  mentions,
  needing,
  replacing,
  whole,
  withDemands,
  type Demand,
  type Topic,
} from '@/lib/talent/demands';
import type { Search } from '@/lib/talent/search';
import type { SearchControl } from '../useSearchRoute';
import { DemandCard } from './DemandCard';
import { TermSheet, TOPICS } from './TermSheet';

const COMMONEST = 8;

const mustsOf = (search: Search, topic: Topic) =>
  demandsOf(search, topic).filter(({ force }) => force === 'must');

/** Whether the languages that must be spoken are alternatives, or are all needed. */
function LanguageMode({ search, onChange }: SearchControl) {
  const musts = mustsOf(search, 'lang');
  const terms = musts.flatMap((demand) => demand.terms);
  if (terms.length < 2) return null;
  const wishes = demandsOf(search, 'lang').filter(({ force }) => force === 'nice');
  const regroup = (mode: string) => {
    const groups = mode === 'any' ? [terms] : terms.map((term) => [term]);
    const regrouped = groups.map((each): Demand => ({ terms: each, force: 'must' }));
    onChange(withDemands(search, 'lang', [...regrouped, ...wishes]));
  };
  return (
    <ChoiceField
      label="Must speak"
      options={[
        { value: 'any', label: 'Any of these' },
        { value: 'all', label: 'All of these' },
      ]}
      value={musts.length === 1 ? 'any' : musts.length === terms.length ? 'all' : undefined}
      onChange={regroup}
    />
  );
}

interface Props extends SearchControl {
  topic: Topic;
  facets: SearchFacets | undefined;
}

/** Skills, languages, credits or names: what is asked for so far, then ways to ask for more. */
export function DemandFilter({ topic, facets, search, onChange }: Props) {
  const [picking, setPicking] = useState<{ alternativeTo?: Demand }>();
  const languageName = useLanguageName();
  const isLanguage = topic === 'lang';
  const nameOf = (term: Term) => (isLanguage ? languageName(term.text) : termName(term));
  const demands = demandsOf(search, topic);
  const { title, noun } = TOPICS[topic];

  const adding = (term: Term, to?: Demand) =>
    to ? replacing(topic, to, { ...to, terms: [...to.terms, term] }) : needing(topic, term);
  // While any one language will do, another is an alternative, and is counted as one.
  const musts = mustsOf(search, topic);
  const anyOf = isLanguage && musts.length === 1 ? musts[0] : undefined;
  const common = (topic === 'skills' || isLanguage ? (facets?.[topic] ?? []) : [])
    .filter(({ value }) => !mentions(search, topic, value))
    .slice(0, COMMONEST);

  function meeting({ terms, force }: Demand) {
    const wish = terms.map((term) => (isLanguage ? term.text : printTerm(term))).join('|');
    const counts = force === 'nice' ? facets?.[isLanguage ? 'preferLang' : 'prefer'] : undefined;
    return counts?.find(({ value }) => value === wish)?.count;
  }

  const widened = picking?.alternativeTo;
  return (
    <Section title={title} aside={musts.length > 1 ? 'Every must is needed' : undefined}>
      {demands.map((demand) => (
        <DemandCard
          key={keyOf(demand)}
          {...{ demand, nameOf }}
          forces={FORCES[topic]}
          meeting={meeting(demand)}
          onChange={(next) => onChange(replacing(topic, demand, next))}
          onAddAlternative={() => setPicking({ alternativeTo: demand })}
        />
      ))}
      {isLanguage && <LanguageMode {...{ search, onChange }} />}
      <View className="-my-1">
        <ChipRow>
          {common.map(({ value, count }) => (
            <Chip
              once
              key={value}
              label={`${anyOf ? 'or ' : ''}${nameOf(whole(value))}`}
              count={count}
              onPress={() => onChange(adding(whole(value), anyOf))}
            />
          ))}
          <Chip
            once
            label={`${musts.length > 0 ? 'And' : 'Add'} a ${noun}`}
            icon={Plus}
            onPress={() => setPicking({})}
          />
        </ChipRow>
      </View>
      {picking && (
        <TermSheet
          topic={topic}
          title={widened ? `${nameOf(widened.terms[0])}, or…` : `Add a ${noun}`}
          within={replacing(topic, widened)(search)}
          taken={demands.flatMap(({ terms }) => terms)}
          onPick={(term) => onChange(adding(term, widened))}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Section>
  );
}
