import { parseWording, printWording, type Term } from '@callboard/contract';
import { wordsOf } from '../text/words';

/** More needs than this are met or missed as one, which bounds a search's memory and ways out. */
export const MAX_SEPARATE = 6;

/** A folded term: words that must each begin a word, or with `whole` be one skill, name or title. */
export interface Pattern {
  words: string[];
  whole: boolean;
}

/** Met by any one of its patterns. */
export interface Clause {
  patterns: Pattern[];
  terms: Term[];
}

export interface Wanted {
  needs: Clause[];
  excludes: Clause[];
  /** The needed words that stand alone and unquoted, in their order. They may spell one name. */
  plain: string[];
}

function clausesOf(groups: Term[][]): Clause[] {
  const clauses = new Map<string, Clause>();
  for (const terms of groups) {
    const patterns = terms
      .map(({ text, whole }) => ({ words: wordsOf(text), whole }))
      .filter(({ words }) => words.length > 0);
    if (patterns.length > 0) clauses.set(JSON.stringify(patterns), { patterns, terms });
  }
  return [...clauses.values()];
}

export const plainWordsOf = (needs: Clause[]) =>
  needs.flatMap(({ patterns: [first, other] }) => (other || first.whole ? [] : first.words));

export function readWanted(text?: string): Wanted {
  const wording = parseWording(text);
  const needs = clausesOf(wording.needs);
  const excludes = clausesOf(wording.excludes.map((term) => [term]));
  return { needs, excludes, plain: plainWordsOf(needs) };
}

/** Needs each of these folded words. */
export const everyWord = (words: string[]): Wanted => ({
  needs: Array.from(new Set(words), (text) => ({
    patterns: [{ words: [text], whole: false }],
    terms: [{ text, whole: false }],
  })),
  excludes: [],
  plain: words,
});

export const printWanted = ({ needs, excludes }: Pick<Wanted, 'needs' | 'excludes'>) =>
  printWording({
    needs: needs.map(({ terms }) => terms),
    excludes: excludes.flatMap(({ terms }) => terms),
  });

/** As a sentence would put it: "kathak or odissi". */
export const nameOf = ({ terms }: Clause) => terms.map(({ text }) => text).join(' or ');
