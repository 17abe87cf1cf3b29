import { RADIUS_KM, type RoleInput } from '@callboard/contract';
import { atCity, tidy, type Search } from '@/lib/talent/search';
import { api } from './api';
import { findNearestCity } from './reference';

/** The search for all that a role asks. Its point may be where the device stood, so a city's is used. */
export async function searchForRole(role: RoleInput): Promise<Search> {
  const { languages = [], skills, niceSkills } = role;
  const [city, wording] = await Promise.all([
    role.mode === 'remote' ? null : findNearestCity(role.geo),
    api.post('/skills/read', { body: { skills, niceSkills } }),
  ]);
  return tidy({
    category: role.categoryId,
    gender: role.gender === 'any' ? undefined : role.gender,
    ageMin: role.ageMin > 0 ? role.ageMin : undefined,
    ageMax: role.ageMax > 0 && role.ageMax < 99 ? role.ageMax : undefined,
    heightMin: role.heightMin ?? undefined,
    heightMax: role.heightMax ?? undefined,
    lang: languages.join(),
    langMode: languages.length > 1 && role.langMode === 'all' ? 'all' : undefined,
    ...wording,
    ...(city && { ...atCity(city), radiusKm: RADIUS_KM.near }),
  });
}
