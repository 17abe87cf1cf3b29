import { printWording, RADIUS_KM, type City, type RoleInput } from '@callboard/contract';
import { atCity, tidy, type Search } from './search';

const eachOf = (skills: string[] = []) =>
  printWording({ needs: skills.map((text) => [{ text, whole: true }]) });

/** The search for everything that a role asks, around `city` unless that is null. */
export function searchOfRole(role: RoleInput, city: Pick<City, 'name' | 'geo'> | null): Search {
  const { languages = [] } = role;
  return tidy({
    category: role.categoryId,
    gender: role.gender === 'any' ? undefined : role.gender,
    ageMin: role.ageMin > 0 ? role.ageMin : undefined,
    ageMax: role.ageMax > 0 && role.ageMax < 99 ? role.ageMax : undefined,
    heightMin: role.heightMin ?? undefined,
    heightMax: role.heightMax ?? undefined,
    lang: languages.join(),
    langMode: languages.length > 1 && role.langMode === 'all' ? 'all' : undefined,
    skills: eachOf(role.skills),
    prefer: eachOf(role.niceSkills),
    ...(city && { ...atCity(city), radiusKm: RADIUS_KM.near }),
  });
}
