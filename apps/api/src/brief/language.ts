import { everydayLanguageNamed } from '../reference/languages';
import { SPOKEN_PRODUCTION } from './asides';
import type { Draft } from './draft';
import { isOrdinary } from './english';
import { isWanted } from './negation';
import { endsWith, spanHolding, startsWith, type Span } from './sentence';

const MAX_LANGUAGES = 10;
const MAX_NAME_WORDS = 3;

const CUE = endsWith(
  '(?:(?:speaks?|speaking|spoken|knows?|knowing|understands?|native|bilingual|languages?|both|either|' +
    '(?:fluent|fluency|proficient|fluently|bilingual)(?: in| with)?)(?: (?:good|fluent|both|either))? ?)+',
);
const TAIL = startsWith('(?:language )?(?:speaking|speakers?|fluency|fluently|natives?)|language');
const NOT_A_LANGUAGE = startsWith(
  'accents?|horn|guitar|dance|dancing|folk|classical|boxing|cuisine|cooking|braids?|manicure|' +
    'looks?|looking|features|descent|origin|heritage|passport|citizens?|rose|nadu|massage',
);
const IN_PRODUCTION = startsWith(
  `(?:(?:language|web|short|tv|music|period) )?(?:${SPOKEN_PRODUCTION}|audiobook|dub|voice)`,
);
const ANY_OF = /(?:^| )(?:or|\/|either|any)(?: |$)/;

/** Languages whose names mean something else unless the brief says that they are spoken. */
const NEEDS_CUE = new Set(['la', 'ee', 'io', 'kv', 'cr', 'lo']);
const NEEDS_NO_CUE = new Set(
  'ase awa bfi bgc bho brx ceb doi fil gbm hne ins kfy kha kok lus mag mai mni mwr pcm raj sat tcy yue'.split(
    ' ',
  ),
);
export const isPlainlyALanguage = (code: string) =>
  code.length === 2 ? !NEEDS_CUE.has(code) : NEEDS_NO_CUE.has(code);

export function readLanguages({ sentence, params }: Draft, purposes: Span[]) {
  const spoken: (Span & { found: string })[] = [];
  for (const mention of sentence.lookUp(MAX_NAME_WORDS, everydayLanguageNamed)) {
    const [keys, before, after] = [
      sentence.keys(mention),
      sentence.before(mention),
      sentence.after(mention),
    ];
    const previous = spoken.at(-1);
    const continuesList = previous && mention.start - previous.end <= 1 && !isOrdinary(keys);
    const isCued = CUE.test(before) || TAIL.test(after);
    const isInPurpose = spanHolding(purposes, mention.start);
    const isStyle = NOT_A_LANGUAGE.test(after) && isPlainlyALanguage(mention.found);
    const isMeant = isInPurpose
      ? IN_PRODUCTION.test(after)
      : isPlainlyALanguage(mention.found) && !isStyle;
    if (!isCued && !continuesList && !isMeant && !isStyle) continue;
    const isSpoken = !isStyle || CUE.test(before);
    if (isSpoken && isWanted(sentence, mention) && spoken.length < MAX_LANGUAGES)
      spoken.push(mention);
    else sentence.ignore(mention);
  }
  if (spoken.length === 0) return;

  const codes = new Set(spoken.map(({ found }) => found));
  const isAnyOf = spoken.slice(1).some(({ start }, at) => {
    const gap = { start: spoken[at].end, end: start };
    return gap.end - gap.start <= 3 && ANY_OF.test(sentence.keys(gap));
  });
  params.lang = [...codes].join();
  if (codes.size > 1 && !isAnyOf) params.langMode = 'all';
  for (const span of spoken) sentence.read(sentence.withTail(sentence.withCue(span, CUE), TAIL));
}
