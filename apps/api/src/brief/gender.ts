import { GENDERS, type Gender } from '@callboard/contract';
import { chooseAmong } from './choices';
import type { Draft } from './draft';
import { oneOf, phrase, spanHolding, type Span } from './sentence';

const FEMALE = 'females?|wom[ae]n|lady|ladies|girls?|gals?';
const MALE = 'males?|m[ae]n|guys?|boys?|gents?|gentlem[ae]n|lads?';
const WORDS: [string, Gender[]][] = [
  ['non ?binary|nb|enby|gender ?(?:queer|fluid)', ['non_binary']],
  [`${FEMALE}|f(?! 1)`, ['female']],
  [`(?<!(?:hi|hey|hello|1) )(?:${MALE}|m)`, ['male']],
];
const PHRASES = WORDS.map(([words, values]) => ({ pattern: phrase(words), values }));

const HINTS: [Gender, RegExp][] = [
  ['female', oneOf('she|her|(?:grand)?mother|mom|mum|grandma|wife|daughter|sister|aunt|bride')],
  ['male', oneOf('he|his|(?:grand)?father|dad|grandpa|husband|son|brother|uncle|groom')],
];
const IS_ROLE = /(?:^| )(?:play|portray|as|roles?|leads?|part|character|protagonist)(?: |$)/;
const PLAYS_ROLES = ['actor', 'model', 'voice-artist', undefined];

/** In "to play a mother" the gender is the artist's. In "stylist for a mother" it is not. */
export const describesRole = ({ sentence, params }: Draft, purpose: Span) =>
  PLAYS_ROLES.includes(params.category) && IS_ROLE.test(sentence.keys(purpose));

/** `implied` is what a word such as "actress" said. Stated words come first, and pronouns last. */
export function readGender(draft: Draft, implied: Gender | undefined, purposes: Span[]) {
  const { sentence, params } = draft;
  const stated = chooseAmong(sentence, GENDERS, PHRASES);
  const hinted = HINTS.filter(([, hint]) =>
    sentence.tokens.some(({ key }, at) => {
      const purpose = spanHolding(purposes, at);
      const isPronoun = /^(she|her|he|his)$/.test(key);
      const isAboutArtist = purpose
        ? describesRole(draft, purpose)
        : PLAYS_ROLES.includes(params.category);
      return hint.test(key) && (isPronoun ? !purpose : isAboutArtist);
    }),
  );
  params.gender = stated ?? implied ?? (hinted.length === 1 ? hinted[0][0] : undefined);
}
