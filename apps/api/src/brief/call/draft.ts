import type { CallFromNotice } from '@callboard/contract';
import type { Needs } from '../needs';
import type { Role } from '../roles/split';
import { openingsOf } from './openings';
import { datesOf, payNoteOf } from './terms';
import { roleTitle } from './titles';

const MAX_DESCRIPTION = 3000;
const MAX_AGE = 99;

/** A role as a draft call, which holds less than a search: what it cannot require, it leaves open. */
export function draftOf(role: Role, needs: Needs, now: Date): CallFromNotice {
  const { categories, genders, age, height, languages, skills, places } = needs;
  const sure = <Found>(groups: Found[][]) => groups.filter(({ length }) => length === 1).flat();
  const isOneChoice = sure(languages.needs).length === 0;
  const spoken = isOneChoice ? (languages.needs.at(0) ?? []) : sure(languages.needs);
  const eitherSkills = skills.needs.filter(({ length }) => length > 1).flat();
  return {
    title: roleTitle(role, needs),
    categoryId: categories.choices.at(0)?.value,
    description: role.lines
      .map(({ text }) => text)
      .join('\n')
      .slice(0, MAX_DESCRIPTION)
      .toWellFormed(),
    gender: genders.length === 1 ? genders[0].value : 'any',
    ageMin: Math.min(MAX_AGE, age?.value.min ?? 0),
    ageMax: Math.min(MAX_AGE, age?.value.max ?? MAX_AGE),
    heightMin: height?.value.min,
    heightMax: height?.value.max,
    languages: spoken.map(({ id }) => id),
    langMode: isOneChoice || spoken.length < 2 ? 'any' : 'all',
    skills: sure(skills.needs).map(({ skill }) => skill.label),
    niceSkills: [...eitherSkills, ...skills.wishes].map(({ skill }) => skill.label),
    city: places.venue?.name,
    geo: places.venue?.geo,
    mode: places.isRemote ? 'remote' : 'in_person',
    payNote: payNoteOf(role.own, role.shared),
    ...datesOf([...role.own, ...role.shared], now),
    openings: openingsOf(role.own),
  };
}
