import {
  parseGroups,
  parseWording,
  printGroups,
  printWording,
  type Term,
} from '@callboard/contract';
import type { Search } from './search';

export type Force = 'must' | 'nice' | 'not';

/** The filters that take alternatives, and how strongly each can be asked for. */
export const FORCES = {
  q: ['must', 'not'],
  skills: ['must', 'nice', 'not'],
  lang: ['must', 'nice'],
  credit: ['must', 'not'],
} satisfies Record<string, Force[]>;
export type Topic = keyof typeof FORCES;

/** One thing that a search asks for, which any of its terms meets. A language's term is its code. */
export interface Demand {
  terms: Term[];
  force: Force;
}

export const keyOf = ({ terms }: Pick<Demand, 'terms'>) =>
  terms.map(({ text }) => text.toLowerCase()).join('|');

/** Quoted, so that the search matches the whole skill, as its count did. */
export const whole = (text: string): Term => ({ text, whole: true });

function groupsOf(search: Search, topic: Topic): Record<Force, Term[][]> {
  if (topic === 'lang') {
    const asTerms = (groups: string[][]) => groups.map((codes) => codes.map(whole));
    const groups = parseGroups(search.lang);
    const must = search.langMode === 'all' || groups.length < 2 ? groups : [groups.flat()];
    return { must: asTerms(must), nice: asTerms(parseGroups(search.preferLang)), not: [] };
  }
  const { needs, excludes } = parseWording(search[topic]);
  const nice = topic === 'skills' ? parseWording(search.prefer).needs : [];
  return { must: needs, nice, not: excludes.map((term) => [term]) };
}

const distinct = (demands: Demand[]) => [
  ...new Map(demands.map((demand) => [keyOf(demand), demand])).values(),
];

/** In the alphabet's order, so that one keeps its place on screen when its force changes. */
export function demandsOf(search: Search, topic: Topic): Demand[] {
  const groups = groupsOf(search, topic);
  return distinct(
    (['nice', 'must', 'not'] as const).flatMap((force) =>
      groups[force].map((terms) => ({ terms, force })),
    ),
  ).sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}

export function withDemands(search: Search, topic: Topic, demands: Demand[]): Search {
  const asked = (wanted: Force) =>
    distinct(demands)
      .filter(({ force, terms }) => force === wanted && terms.length > 0)
      .map(({ terms }) => terms);
  const [must, nice] = [asked('must'), asked('nice')];
  if (topic === 'lang') {
    const print = (groups: Term[][]) =>
      printGroups(groups.map((terms) => terms.map(({ text }) => text)));
    const langMode = must.length > 1 ? 'all' : undefined;
    return { ...search, lang: print(must), langMode, preferLang: print(nice) };
  }
  return {
    ...search,
    [topic]: printWording({ needs: must, excludes: asked('not').flat() }),
    ...(topic === 'skills' && { prefer: printWording({ needs: nice }) }),
  };
}

/** The change that puts `next`, or nothing, in the place of `old`. */
export const replacing = (topic: Topic, old?: Demand, next?: Demand) => (search: Search) =>
  withDemands(search, topic, [
    ...demandsOf(search, topic).filter((demand) => !old || keyOf(demand) !== keyOf(old)),
    ...(next ? [next] : []),
  ]);

export const needing = (topic: Topic, term: Term) =>
  replacing(topic, undefined, { terms: [term], force: 'must' });

export const mentions = (search: Search, topic: Topic, text: string) =>
  demandsOf(search, topic).some(({ terms }) =>
    terms.some((term) => term.text.toLowerCase() === text.toLowerCase()),
  );
