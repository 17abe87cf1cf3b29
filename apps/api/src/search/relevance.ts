import { EARTH_RADIUS_KM, type Geo } from '@callboard/contract';
import type { TypedFastBitSet } from 'typedfastbitset';
import { phraseOf } from '../text/words';
import { SCOPE_OF } from './corrections';
import { Counter } from './index/counter';
import { blockOf } from './index/selection';
import { toVector } from './index/sphere';
import { HAS_PORTFOLIO, HAS_REEL } from './index/table';
import type { Query } from './query';
import type { Order } from './rank';
import type { Run } from './run';
import { holdersOf, holdersOfPhrase } from './text-match';
import { countWishes } from './wishes';

/** Each of the first three exceeds the sum of all below it. Gender and age have none. */
export const POINTS = {
  wholeWord: 100_000_000,
  wish: 100_000,
  wholeText: 10_000,
  language: 20,
  mainCategory: 16,
  reel: 10,
  portfolio: 5,
  activity: 12,
  nearness: 10,
};
/** For each thing that an artist shares with the one in `like`. */
const LIKENESS = { mainCategory: 60, skill: 40, category: 20, language: 10, experience: 10 };

const DAY_MS = 86_400_000;
/** Activity and nearness earn half their points at this remove. */
const HALF = { ms: 30 * DAY_MS, chord: 25 / EARTH_RADIUS_KM };
/** Up to this many sets of one worth are quicker looked at in turn than added up. */
const FEW_SETS = 2;

interface Bonus {
  words: Uint32Array;
  points: number;
}

const bonusesIn = ({ digits }: Counter, points: number): Bonus[] =>
  digits.map((words, place) => ({ words, points: points * 2 ** place }));

async function bonusesFor(run: Run, query: Query) {
  const { trait, lang, skills, category, exp } = run.index.fields;
  const bonuses: Bonus[] = [];
  /** So many points for each item whose set an artist is in. */
  async function award<Item>(
    points: number,
    items: readonly Item[],
    setOf: (item: Item) => TypedFastBitSet | Promise<TypedFastBitSet>,
  ) {
    const counter = new Counter(run.everyone.slotCount);
    for (const item of items) {
      const set = await setOf(item);
      if (items.length > FEW_SETS) counter.add(set);
      else bonuses.push({ words: run.everyone.wordsOf(set), points });
      await run.pace();
    }
    bonuses.push(...bonusesIn(counter, points));
  }
  const withTrait = (name: string) => trait.holdersOf(name);

  for (const name of ['q', 'skills', 'credit'] as const) {
    const { needs, plain } = query[name];
    if (needs.length === 0) continue;
    const reading = { scope: SCOPE_OF[name], typed: plain, inFull: true };
    // A clause of phrases alone is met in full or not at all.
    const mayBeBegun = needs.filter(({ patterns }) => patterns.some(({ whole }) => !whole));
    await award(POINTS.wholeWord, mayBeBegun, (clause) => holdersOf(run, clause, reading));
    await award(POINTS.wholeText, plain.length > 0 ? [plain] : [], (words) =>
      holdersOfPhrase(run, words, reading.scope),
    );
  }
  bonuses.push(...bonusesIn(await countWishes(run, query), POINTS.wish));
  // Everyone speaks a language that is needed on its own.
  const alternatives = query.lang.filter((codes) => codes.length > 1).flat();
  await award(POINTS.language, [...new Set(alternatives)], (code) => lang.holdersOf(code));
  await award(POINTS.mainCategory, query.category, withTrait);
  await award(POINTS.reel, [HAS_REEL], withTrait);
  await award(POINTS.portfolio, [HAS_PORTFOLIO], withTrait);

  const { liked } = run.around;
  if (liked) {
    const distinct = (values: string[]) => [...new Set(values)];
    await award(LIKENESS.mainCategory, liked.categories.slice(0, 1), withTrait);
    await award(LIKENESS.skill, distinct(liked.skills.map(phraseOf)), (text) =>
      skills.holdersOf(text),
    );
    await award(LIKENESS.category, distinct(liked.categories), (id) => category.holdersOf(id));
    await award(LIKENESS.language, distinct(liked.languages), (code) => lang.holdersOf(code));
    await award(LIKENESS.experience, [liked.experience], (level) => exp.holdersOf(level));
  }
  return bonuses;
}

/** Activity is measured from the day's end, so that the order holds still. */
export const endOfDay = (now: Date) => (Math.floor(now.getTime() / DAY_MS) + 1) * DAY_MS;

export async function byRelevance(
  run: Run,
  query: Query,
  centres: Geo[],
  today = endOfDay(run.around.now),
): Promise<Order> {
  const { table } = run.index;
  const bonuses = await bonusesFor(run, query);
  const origins = centres.map(toVector);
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
    keyOf(slot, lastActiveAt, limit) {
      const bonus = bonusIn(blockOf(slot), 1 << slot);
      // Most artists are settled here, before their place is fetched from memory.
      if (-score(bonus, lastActiveAt, 0) > limit) return Infinity;
      return -score(bonus, lastActiveAt, table.chordToNearest(origins, slot));
    },
    lowestKeyIn(bounds, run, bits) {
      const bonus = bits === undefined ? everyBonus : bonusIn(run, bits);
      return -score(bonus, bounds.latestActivity(run), bounds.shortestChordToAny(origins, run));
    },
  };
}
