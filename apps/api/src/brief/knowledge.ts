import { everydayLanguages } from '../reference/languages';
import type { SearchService, Vocabulary } from '../search/service';
import { isPlainlyALanguage } from './facets/language';
import { skillIndexOf, type SkillIndex } from './facets/skill-index';
import { tradesFor, type Trades } from './facets/trades';

/** What the reader knows about today's artists. */
export interface Knowledge {
  trades: Trades;
  skills: SkillIndex;
  vocabulary: Vocabulary;
  /** The reader's own words, to which slips are corrected. */
  ownWords: string[];
  now: Date;
}

const BRIEF_WORDS = `female females woman women experienced experience professional beginner newcomer speaks
  speaking fluent between within teenager artist character height required preferred compulsory language`;

export async function knowledgeOf(search: SearchService): Promise<Knowledge> {
  const { categories, now } = await search.surroundingsOf({});
  const trades = tradesFor(categories);
  const ownWords = [
    ...[...trades].filter(([, { isPerson }]) => isPerson).map(([noun]) => noun),
    ...BRIEF_WORDS.split(/\s+/),
    ...everydayLanguages().flatMap(({ code, name }) =>
      isPlainlyALanguage(code) ? name.toLowerCase() : [],
    ),
  ].filter((word) => !word.includes(' '));
  return {
    trades,
    skills: await skillIndexOf(search.index()),
    vocabulary: search.vocabulary,
    ownWords,
    now,
  };
}
