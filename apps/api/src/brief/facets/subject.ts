import { holds } from '../text/sentence';
import { PEOPLE } from '../text/words';
import type { Categories } from './category';
import type { Finding } from './finding';

const PLAYS_PARTS = ['actor', 'model', 'voice-artist'];
const BRINGS_IN_ANOTHER = holds(
  `(?:the|our|my|her|his|their|an?|\\d+) (?!(?:ideal |right |successful |chosen )?(?:${PEOPLE})|(?:fe)?male|wom[ae]n|m[ae]n|guy|girl|lady|boy|young|age|min|years?|yrs?|ft|cm|to|and|or)[a-z]+`,
);
const RETURNS_TO_ARTIST = /^.*\b(?:you|youre|must|should|looking for|seeking|needs?|wants?)\b/;

/** A character's gender and age are these artists' own. A stylist's client's are not. */
export const playsParts = ({ choices }: Categories) =>
  choices.length === 0 || choices.some(({ value }) => PLAYS_PARTS.includes(value));

/**
 * Those who play no part are seldom asked their gender, age or height, so one in their notice is
 * theirs only if nobody else has come up in the sentence since they did.
 */
export function mayBeTheirs({ statement, start }: Finding, categories: Categories) {
  if (playsParts(categories)) return true;
  const mention = categories.mentions.findLast(
    (each) => each.statement === statement && each.start <= start + 4,
  );
  const since = statement.tokens.filter(
    (_, at) => at >= (mention?.end ?? 0) && at < start && !statement.zones[at],
  );
  return !BRINGS_IN_ANOTHER.test(
    since
      .map(({ key }) => key)
      .join(' ')
      .replace(RETURNS_TO_ARTIST, ''),
  );
}
