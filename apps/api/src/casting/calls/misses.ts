import type { ArtistCard } from '@callboard/contract';
import { calls } from '../../db/schema';
import { languageName } from '../../reference/languages';
import { wordsOf } from '../../text/words';

/** For a query that joins `calls`. */
export const ROLE_NEEDS = {
  categoryId: calls.categoryId,
  gender: calls.gender,
  ageMin: calls.ageMin,
  ageMax: calls.ageMax,
  heightMin: calls.heightMin,
  heightMax: calls.heightMax,
  languages: calls.languages,
  langMode: calls.langMode,
  skills: calls.skills,
};
type Needs = Pick<typeof calls.$inferSelect, keyof typeof ROLE_NEEDS>;

function heightMiss({ heightMin, heightMax }: Needs, { heightCm }: ArtistCard) {
  if (heightCm === null) return (heightMin ?? heightMax) !== null && 'No height given';
  if (heightMin !== null && heightCm < heightMin) return `Under ${heightMin} cm`;
  return heightMax !== null && heightCm > heightMax && `Over ${heightMax} cm`;
}

function languageMisses({ languages, langMode }: Needs, artist: ArtistCard) {
  const lacking = languages.filter((code) => !artist.languages.includes(code)).map(languageName);
  if (langMode === 'all') return lacking;
  return lacking.length > 0 && lacking.length === languages.length ? [lacking.join(' or ')] : [];
}

/** "Kathak dance" meets Kathak, and "Kathakali" does not. */
function skillMisses({ skills }: Needs, artist: ArtistCard) {
  if (skills.length === 0) return [];
  const own = artist.skills.map(wordsOf);
  return skills.filter(
    (skill) => !own.some((words) => wordsOf(skill).every((word) => words.includes(word))),
  );
}

/** What an artist lacks of a role's needs. It informs the recruiter, and blocks nothing. */
export function missesOf({ needs, artist }: { needs: Needs | null; artist: ArtistCard | null }) {
  if (!needs || !artist) return [];
  const { categoryId, gender, ageMin, ageMax } = needs;
  return [
    !artist.categories.includes(categoryId) && `Not listed as ${categoryId.replaceAll('-', ' ')}`,
    gender !== 'any' && gender !== artist.gender && `Not listed as ${gender.replace('_', '-')}`,
    artist.age < ageMin && `Younger than ${ageMin}`,
    artist.age > ageMax && `Older than ${ageMax}`,
    heightMiss(needs, artist),
    ...[...languageMisses(needs, artist), ...skillMisses(needs, artist)].map(
      (what) => `No ${what}`,
    ),
  ].filter((miss) => miss !== false);
}
