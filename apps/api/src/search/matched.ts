import type { ArtistCard, Credit, SearchHit } from '@callboard/contract';
import { maskContacts } from '../artists/mask-contacts';
import { phraseOf, wordsOf } from '../text/words';
import type { Query } from './query';
import type { Run } from './run';
import { countWishes, wishesOf } from './wishes';
import type { Clause } from './wording';

const MAX_CREDITS_SHOWN = 3;

/** Makes a test of how many words of a text these clauses ask for. */
function askedBy(clauses: Clause[], wholeTexts: string[] = []) {
  const patterns = clauses.flatMap((clause) => clause.patterns);
  const prefixes = new Set(patterns.flatMap(({ words, whole }) => (whole ? [] : words)));
  const phrases = new Set(patterns.flatMap(({ words, whole }) => (whole ? words.join(' ') : [])));
  for (const text of wholeTexts) phrases.add(phraseOf(text));
  const lengths = [...new Set(Array.from(prefixes, ({ length }) => length))];
  const isBegun = (word: string) => lengths.some((length) => prefixes.has(word.slice(0, length)));
  return (text: string) => {
    if (prefixes.size + phrases.size === 0) return 0;
    const words = wordsOf(text);
    return (phrases.has(words.join(' ')) ? words : words.filter(isBegun)).length;
  };
}

/** Makes the function that says what an artist has of what was asked for. */
export async function matcherFor(run: Run, query: Query) {
  const { liked } = run.around;
  const isNeeded = askedBy([...query.q.needs, ...query.skills.needs], liked?.skills);
  const isWished = askedBy(query.prefer.needs);
  const creditWords = askedBy(query.credit.needs);
  const needed = [...query.lang.flat(), ...(liked?.languages ?? [])];
  const wished = query.preferLang.flat();
  const wishCount = wishesOf(run, query).length;
  const met = await countWishes(run, query);

  const bestOf = (credits: Credit[]) =>
    credits
      .map(({ title, role, year }) => ({
        title: maskContacts(title),
        role: maskContacts(role),
        year,
      }))
      .map((credit) => ({ credit, words: creditWords(credit.title) + creditWords(credit.role) }))
      .filter(({ words }) => words > 0)
      .sort((a, b) => b.words - a.words)
      .slice(0, MAX_CREDITS_SHOWN)
      .map(({ credit }) => credit);

  return (card: ArtistCard, slot: number, credits?: Credit[]): SearchHit['matched'] => ({
    skills: card.skills.filter(isNeeded),
    languages: card.languages.filter((code) => needed.includes(code)),
    wishes:
      wishCount === 0
        ? undefined
        : {
            skills: card.skills.filter(isWished),
            languages: card.languages.filter((code) => wished.includes(code)),
            met: met.countAt(slot),
            of: wishCount,
          },
    credits: credits && bestOf(credits),
  });
}
