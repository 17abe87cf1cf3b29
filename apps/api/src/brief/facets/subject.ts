import { holds } from '../text/sentence';
import { CHILD, PEOPLE } from '../text/words';
import type { Categories } from './category';
import type { Finding } from './finding';

const PLAYS_PARTS = ['actor', 'model', 'voice-artist'];
const BRINGS_IN_ANOTHER = holds(
  `(?:the|our|my|her|his|their|an?|\\d+) (?!(?:ideal |right |successful |chosen )?(?:${PEOPLE})|(?:fe)?male|wom[ae]n|m[ae]n|guy|girl|lady|boy|young|age|min|years?|yrs?|ft|cm|to|and|or|needed|required|wanted|openings?|positions?|spots?)[a-z]+`,
);
const OTHER_PEOPLE = holds(
  `${CHILD}|\\d{3,} [a-z]{3,}|staff|employees|delegates|people|cast|audiences?|class|group|band|couples?|famil(?:y|ies)|crowd|students?|team|guests?|bride|clients?|members|models?|dancers?|singers?|actors?|artists?`,
);
const RETURNS_TO_ARTIST = /^.*\b(?:so|you|youre|must|should|looking for|seeking|needs?|wants?)\b/;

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
  const since = statement
    .keys({ start: mention?.end ?? 0, end: start })
    .replace(RETURNS_TO_ARTIST, '');
  const outsideAsides = statement.tokens.filter(
    (_, at) => at >= (mention?.end ?? 0) && at < start && !statement.zones[at],
  );
  const namesOthers =
    statement.zones.slice(mention?.end ?? 0, start).some(Boolean) && OTHER_PEOPLE.test(since);
  return (
    !namesOthers &&
    !BRINGS_IN_ANOTHER.test(
      outsideAsides
        .map(({ key }) => key)
        .join(' ')
        .replace(RETURNS_TO_ARTIST, ''),
    )
  );
}
