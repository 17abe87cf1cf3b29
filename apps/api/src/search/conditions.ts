import type { Geo, Lack } from '@callboard/contract';
import type { TypedFastBitSet } from 'typedfastbitset';
import { languageName } from '../reference/languages';
import { SCOPE_OF } from './corrections';
import type { Selection } from './index/selection';
import { chordLimit, toVector } from './index/sphere';
import type { Query, Range } from './query';
import type { Run } from './run';
import { combine, holdersOf } from './text-match';
import { MAX_SEPARATE, nameOf, type Clause } from './wording';

/** Filters whose values are alternatives, so that each one's counts ignore its own choice. */
export type Choice = 'category' | 'gender' | 'exp' | 'lang' | 'tag';
type Narrowing = (among: Selection) => Selection;

/** One thing that an artist must satisfy. */
export interface Condition {
  keep: Narrowing;
  choice?: Choice;
  /** Set if failing only this makes a near miss: what is lacked, and who comes close enough. */
  miss?: { filter: Lack; what?: string; close?: Narrowing };
}

const CLOSE = { years: 3, cm: 5, km: 100 };

const inside = (set: TypedFastBitSet) => (among: Selection) => among.and(set);
const outside = (set: TypedFastBitSet) => (among: Selection) => among.without(set);

export function within({ index }: Run, centres: Geo[], km: number): Narrowing {
  const { table, blocks, regions } = index;
  const origins = centres.map(toVector);
  const limit = chordLimit(km);
  return (among) =>
    among.narrow(
      (block, bits) => {
        let near = 0;
        for (let at = 0; at < origins.length; at++) {
          const origin = origins[at];
          if (blocks.longestChord(origin, block) < limit) return bits;
          if (blocks.shortestChord(origin, block) >= limit) continue;
          near |= table.bitsNear(origin, limit, block);
        }
        return near;
      },
      (region) => origins.some((origin) => regions.shortestChord(origin, region) < limit),
    );
}

function aged({ index, around }: Run, { min, max }: Range, margin = 0): Narrowing {
  const year = around.now.getUTCFullYear();
  const earliest = max === undefined ? max : year - max - margin;
  const latest = min === undefined ? min : year - min + margin;
  return (among) => index.birthYears.between(among, earliest, latest);
}

function standing({ index }: Run, { min = 0, max }: Range, margin = 0): Narrowing {
  const tallest = max === undefined ? max : max + margin;
  // An unknown height is stored as zero.
  return (among) => index.heights.between(among, Math.max(1, min - margin), tallest);
}

const inGroups = <Item>(items: Item[]) =>
  items.length > MAX_SEPARATE ? [items] : items.map((item) => [item]);

async function textConditions(run: Run, query: Query, name: 'q' | 'skills' | 'credit') {
  const { needs, excludes, plain } = query[name];
  const setOf = (clauses: Clause[], how: 'union' | 'intersection', typed: string[]) => {
    const reading = { scope: SCOPE_OF[name], typed: name === 'q' ? typed : [] };
    return run.once([how, reading, clauses.map(({ patterns }) => patterns)], () =>
      combine(run, clauses, how, (clause) => holdersOf(run, clause, reading)),
    );
  };
  const conditions: Condition[] = [];
  for (const group of inGroups(needs)) {
    const isWaivable = name !== 'q' && group.length === 1;
    conditions.push({
      keep: inside(await setOf(group, 'intersection', plain)),
      miss: isWaivable ? { filter: name, what: nameOf(group[0]) } : undefined,
    });
  }
  if (excludes.length > 0) conditions.push({ keep: outside(await setOf(excludes, 'union', [])) });
  return conditions;
}

async function languageConditions(run: Run, { lang, needsAllLanguages }: Query) {
  const speakers = (codes: string[]) => run.index.fields.lang.holdersOf(...codes);
  const conditions: Condition[] = [];
  for (const [codes, ...others] of inGroups(lang)) {
    const what = codes.map(languageName).join(' or ');
    const set =
      others.length === 0
        ? speakers(codes)
        : await run.once(['languages', lang], () =>
            combine(run, lang, 'intersection', (each) => speakers(each).clone()),
          );
    conditions.push({
      keep: inside(set),
      choice: needsAllLanguages ? undefined : 'lang',
      miss: others.length === 0 ? { filter: 'lang', what } : undefined,
    });
  }
  return conditions;
}

/** Those that narrow fastest come first. */
export async function conditionsOf(run: Run, query: Query): Promise<Condition[]> {
  const { centres, radiusKm, age, height } = query;
  const chosen = (choice: 'category' | 'gender' | 'exp') =>
    query[choice].length > 0 && {
      keep: inside(run.index.fields[choice].holdersOf(...query[choice])),
      choice,
      miss: choice === 'exp' ? { filter: choice } : undefined,
    };
  const conditions: (Condition | false | undefined)[] = [
    radiusKm !== undefined && {
      keep: within(run, centres, radiusKm),
      miss: { filter: 'radiusKm', close: within(run, centres, radiusKm + CLOSE.km) },
    },
    ...(await textConditions(run, query, 'q')),
    ...(await textConditions(run, query, 'skills')),
    ...(await textConditions(run, query, 'credit')),
    ...(await languageConditions(run, query)),
    age && { keep: aged(run, age), miss: { filter: 'age', close: aged(run, age, CLOSE.years) } },
    height && {
      keep: standing(run, height),
      miss: { filter: 'height', close: standing(run, height, CLOSE.cm) },
    },
    query.skipsContacted && run.contacted && { keep: outside(run.contacted) },
    query.hasLike && run.liked && { keep: outside(run.liked) },
    query.hasTag && run.tagged && { keep: inside(run.tagged), choice: 'tag' },
    chosen('category'),
    chosen('gender'),
    chosen('exp'),
  ];
  return conditions.filter((condition) => !!condition);
}
