import { EARTH_RADIUS_KM } from '@callboard/contract';
import type { ArtistIndex } from './index/artist-index';
import { blockOf, type Selection } from './index/selection';
import { toVector } from './index/sphere';
import { HAS_PORTFOLIO, HAS_REEL } from './index/table';
import type { Query } from './query';
import type { Order } from './rank';
import { holdersOfPhrase, holdersOfWord } from './text-match';
import type { Scope } from './vocabulary';
import type { SearchText } from '../text/words';

/** Each text weight exceeds the sum of all below it. Gender and age have none. */
export const POINTS = {
  wholeWord: 100_000,
  wholeSkillOrName: 10_000,
  language: 20,
  mainCategory: 16,
  reel: 10,
  portfolio: 5,
  activity: 12,
  nearness: 10,
};
const DAY_MS = 86_400_000;
/** Activity and nearness earn half their points at this remove. */
const HALF = { ms: 30 * DAY_MS, chord: 25 / EARTH_RADIUS_KM };

function textBonuses(index: ArtistIndex, matches: Selection, scope: Scope, { words }: SearchText) {
  if (words.length === 0) return [];
  return [
    ...words.map((word) => ({ set: holdersOfWord(index, scope, word), points: POINTS.wholeWord })),
    {
      set: holdersOfPhrase(index, matches, scope, words.join(' ')),
      points: POINTS.wholeSkillOrName,
    },
  ];
}

function bonusesFor(index: ArtistIndex, query: Query, matches: Selection) {
  const { trait, lang } = index.fields;
  const languagesDiffer = query.lang.length > 1 && !query.needsAllLanguages;
  const languages = languagesDiffer ? query.lang : [];
  return [
    ...textBonuses(index, matches, 'names and skills', query.q),
    ...textBonuses(index, matches, 'skills', query.skills),
    ...languages.map((code) => ({ set: lang.holdersOf(code), points: POINTS.language })),
    ...query.category.map((id) => ({ set: trait.holdersOf(id), points: POINTS.mainCategory })),
    { set: trait.holdersOf(HAS_REEL), points: POINTS.reel },
    { set: trait.holdersOf(HAS_PORTFOLIO), points: POINTS.portfolio },
  ].map(({ set, points }) => ({ words: matches.wordsOf(set), points }));
}

export function byRelevance(index: ArtistIndex, query: Query, matches: Selection): Order {
  const { table } = index;
  const bonuses = bonusesFor(index, query, matches);
  const origin = query.origin && toVector(query.origin);
  // Measured from the day's end, so the order holds still from one page to the next.
  const today = (Math.floor(query.now.getTime() / DAY_MS) + 1) * DAY_MS;

  const everyBonus = bonuses.reduce((sum, { points }) => sum + points, 0);

  /** The bonuses that any of these bits of a block earn. */
  function bonusIn(block: number, bits: number) {
    let points = 0;
    for (const bonus of bonuses) if (bonus.words[block] & bits) points += bonus.points;
    return points;
  }
  const score = (bonus: number, lastActiveAt: number, chord: number) =>
    bonus +
    POINTS.activity / (1 + Math.max(0, today - lastActiveAt) / HALF.ms) +
    POINTS.nearness / (1 + chord / HALF.chord);

  return {
    keyOf(slot) {
      const chord = origin ? table.chordTo(origin, slot) : 0;
      return -score(bonusIn(blockOf(slot), 1 << slot), table.columns.lastActiveAt[slot], chord);
    },
    lowestKeyIn(bounds, run, bits) {
      const bonus = bits === undefined ? everyBonus : bonusIn(run, bits);
      return -score(
        bonus,
        bounds.latestActivity(run),
        origin ? bounds.shortestChord(origin, run) : 0,
      );
    },
  };
}
