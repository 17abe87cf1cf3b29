import { decideAge } from './facets/age';
import { decideCategories } from './facets/category';
import { at, type Scoped } from './facets/finding';
import { decideGenders } from './facets/gender';
import { decideHeight } from './facets/height';
import { decideLanguages } from './facets/language';
import { decideLevels } from './facets/level';
import { decidePlaces } from './facets/place';
import { decideSkills } from './facets/skills';
import type { Findings } from './findings';
import type { Knowledge } from './knowledge';
import { describesSomebody } from './roles/heads';
import type { Role } from './roles/split';
import { wordAt } from './text/sentence';

/** Weighs all that is said of one role, and decides what it needs. */
export function needsOf({ own, shared, isCharacter }: Role, knowledge: Knowledge) {
  const scoped = <Found>(pick: (findings: Findings) => Found[]): Scoped<Found> => ({
    own: own.flatMap(pick),
    shared: shared.flatMap(pick),
  });
  const categories = decideCategories(
    scoped(({ trades }) => trades),
    scoped(({ parts }) =>
      parts.filter(({ category }) => knowledge.trades.has(category.replaceAll('-', ' '))),
    ),
    {
      description: own.find(describesSomebody)?.statement,
      character: isCharacter
        ? at(own[0].statement, own[0].statement.clauseOf(wordAt(0)))
        : undefined,
    },
  );
  const ids = categories.choices.map(({ value }) => value);
  return {
    categories,
    genders: decideGenders(
      scoped(({ genders }) => genders),
      categories,
    ),
    age: decideAge(
      scoped(({ ages }) => ages),
      categories,
    ),
    height: decideHeight(
      scoped(({ heights }) => heights),
      categories,
    ),
    levels: decideLevels(
      scoped(({ levels }) => levels),
      ids,
    ),
    languages: decideLanguages(
      scoped(({ languages }) => languages),
      ids,
    ),
    skills: decideSkills(
      scoped(({ skills }) => skills),
      categories,
      knowledge,
    ),
    places: decidePlaces(scoped(({ places }) => places)),
    words: own.flatMap(({ words }) => words),
    sort: own.flatMap(({ sorts }) => sorts).at(0),
  };
}

export type Needs = ReturnType<typeof needsOf>;
