import type { Correction, SearchSort } from '@callboard/contract';
import { findAges } from './facets/age';
import { findParts, findTrades } from './facets/category';
import { at } from './facets/finding';
import { findGenders } from './facets/gender';
import { findHeights } from './facets/height';
import { findLanguages } from './facets/language';
import { findLevels, findYearsOfExperience } from './facets/level';
import { findLeftovers, findWholeNames } from './facets/names';
import { findPlaces } from './facets/place';
import { findSkills } from './facets/skills';
import { MAX_TRADE_WORDS } from './facets/trades';
import type { Knowledge } from './knowledge';
import { pacer } from '../pacing';
import { formOf, shapeOf, type Shape } from './roles/heads';
import { linesOf, type Line } from './structure/layout';
import { hideQuantities } from './structure/quantities';
import type { Statement } from './structure/statement';
import { markZones } from './structure/zones';
import { correctSpelling } from './text/misspellings';
import { phrase } from './text/sentence';
import { GENDERED, PEOPLE } from './text/words';

const SOMEBODY = phrase(`${GENDERED}|${PEOPLE}`);
const SORTS: [SearchSort, RegExp][] = [
  ['distance', phrase('(?:nearest|closest)(?: first)?')],
  ['recent', phrase('(?:most )?recently active|active recently')],
];

/** All that one sentence may say of the person wanted. The least ambiguous readings take their words first. */
function findingsOf(statement: Statement, knowledge: Knowledge) {
  const corrections: Correction[] = correctSpelling(statement, knowledge);
  const people = statement.lookUp(
    MAX_TRADE_WORDS,
    (keys) => knowledge.trades.get(keys)?.isPerson || undefined,
  );
  markZones(
    statement,
    [...people, ...statement.find(SOMEBODY)].sort((a, b) => a.start - b.start),
  );

  const words = statement.isQuery ? findWholeNames(statement, knowledge) : [];
  const years = findYearsOfExperience(statement);
  hideQuantities(statement);
  const trades = findTrades(statement, knowledge.trades);
  const parts = findParts(statement);
  const genders = findGenders(statement, trades);
  const longSkills = findSkills(statement, knowledge, trades, true);
  const places = findPlaces(statement, knowledge, trades);
  const heights = findHeights(statement);
  const ages = findAges(statement);
  const languages = findLanguages(statement, trades);
  const levels = [...years, ...findLevels(statement, trades)];
  const skills = [...longSkills, ...findSkills(statement, knowledge, trades, false)];
  const sorts = SORTS.flatMap(([sort, pattern]) =>
    statement.isTyped
      ? statement.find(pattern).map((span) => ({ ...at(statement, span), sort }))
      : [],
  );
  if (statement.isTyped)
    words.push(
      ...findLeftovers(statement, knowledge, [
        ...trades,
        ...parts,
        ...genders,
        ...ages,
        ...levels,
        ...places,
        ...sorts,
      ]),
    );

  for (const name of places.flatMap((each) => ('cities' in each ? each.cities : []))) {
    if (name.isMisspelt) corrections.push({ from: statement.text(name), to: name.city.name });
  }
  corrections.push(...words.flatMap(({ correction }) => correction ?? []));
  return {
    statement,
    trades,
    parts,
    genders,
    ages,
    heights,
    levels,
    languages,
    skills,
    places,
    words,
    sorts,
    corrections,
  };
}

export type Findings = ReturnType<typeof findingsOf>;

export interface FoundLine extends Line {
  findings: Findings[];
}

export interface ReadLine extends FoundLine {
  shape: Shape | undefined;
  form: string | undefined;
}

/** The lines of a `plainText`, each with what its sentences may say. */
export async function readLines(text: string, knowledge: Knowledge): Promise<ReadLine[]> {
  const pause = pacer();
  const lines: ReadLine[] = [];
  for (const line of linesOf(text)) {
    const findings: Findings[] = [];
    for (const statement of line.statements) {
      findings.push(findingsOf(statement, knowledge));
      await pause();
    }
    const read = { ...line, findings };
    lines.push({ ...read, shape: shapeOf(read), form: formOf(read) });
  }
  return lines;
}
