import type { Gender } from '@callboard/contract';
import type { Draft } from './draft';
import { isWanted } from './negation';
import { endsWith, phrase, spanHolding, type Span } from './sentence';
import { MAX_TRADE_WORDS, type Trade } from './trades';

const ALTERNATIVE = endsWith('or|/');
const CHILD_ARTIST = phrase('(?<=(?:child|kid) )artiste?s?');

/** The skill words that stand for a second trade, as in "actor who can dance". */
const AS_SKILL: Record<string, string[]> = {
  actor: ['acting'],
  singer: ['singing'],
  dancer: ['dance', 'dancing'],
  comedian: ['comedy', 'comic'],
  model: ['modelling', 'modeling'],
  'stunt-performer': ['stunts', 'stunt'],
};

export const findPeople = ({ sentence, trades }: Draft): Span[] =>
  sentence.lookUp(MAX_TRADE_WORDS, (keys) => trades.get(keys)?.isPerson || undefined);

/**
 * A search has one category: the first person named, else the first craft. Other trades become
 * skills where artists of that category have them. Returns the gender that the words imply.
 */
export async function readCategory(draft: Draft, purposes: Span[]): Promise<Gender | undefined> {
  const { sentence, trades, params, vocabulary } = draft;
  const mentions = sentence.lookUp(MAX_TRADE_WORDS, (keys) => trades.get(keys));
  const wanted = mentions.filter(
    (span) => isWanted(sentence, span) && !spanHolding(purposes, span.start),
  );
  const main = wanted.find(({ found }) => found.isPerson) ?? wanted.at(0);
  params.category = main?.found.category;
  for (const span of main ? [] : sentence.find(CHILD_ARTIST)) {
    params.category = trades.get('actor')?.category;
    sentence.read(span);
  }

  const knownSkill = (spellings: string[] = []) =>
    spellings.find((skill) => skill.split(' ').every((word) => vocabulary.isSkillWord(word)));
  const sameCategory: Trade[] = [];
  for (const mention of wanted) {
    const { category, skills } = mention.found;
    const isSame = category === params.category;
    const isAlternative = mention !== main && ALTERNATIVE.test(sentence.before(mention));
    const spellings = isSame
      ? skills
      : (skills ?? [sentence.keys(mention), ...(AS_SKILL[category] ?? [])]);
    const skill = isAlternative ? undefined : knownSkill(spellings);
    const isUsable =
      skill && (isSame || (await draft.hasMatches({ category: params.category, skills: skill })));
    if (isUsable) draft.skills.push(skill);
    if (isSame) sameCategory.push(mention.found);
    // "harpist" where nobody plays the harp finds musicians, and is shown as not fully used.
    if (isUsable || (isSame && !skills)) sentence.read(mention);
  }
  for (const mention of mentions) sentence.ignore(mention);

  // "actors and actresses" asks for no gender.
  const genders = new Set(sameCategory.filter((t) => t.isPerson).map(({ gender }) => gender));
  return genders.size === 1 ? [...genders][0] : undefined;
}
