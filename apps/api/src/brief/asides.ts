import { findPeople } from './category';
import type { Draft } from './draft';
import { isOrdinary } from './english';
import { endsWith, oneOf, phrase, type Span } from './sentence';

const NUMBERS = String.raw`\d[\w.]*(?: (?:-|to|and|/) (?:\$ )?\d[\w.]*)*`;
const MONTH =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?(?:ember)?|' +
  'oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';
const COUNTED =
  'seconds?|secs?|minutes?|mins|hours?|hrs?|days?|nights?|weeks?|months?|am|pm|k|lakhs?|million|' +
  'followers|subscribers|rupees|dollars|pounds|euros|inr|usd|kgs?|lbs|episodes?|songs?|pages?|' +
  'words|openings|positions|roles|looks|people|nos|per';

/** Pay, dates, sizes and stock phrases, whose numbers and words would pass for ages and skills. */
const ASIDES = [
  String.raw`(?:\$|rs|inr|usd|budget|pay|fee|size|waist|chest|shoe|weight|season|episode) (?:of |is )?(?:\$ )?${NUMBERS}`,
  String.raw`(?:(?:over|under|within|for|in) )?${NUMBERS}(?: \+)? (?:${COUNTED}|min (?!\d)[^ ,]+)`,
  String.raw`${NUMBERS} (?:of )?(?:${MONTH})(?! (?:be|have|apply|also))|(?:in|from|on|by) (?:${MONTH})(?! del)(?: ${NUMBERS})?|(?:${MONTH}) ${NUMBERS}`,
  String.raw`\d+ [-/] \d+ [-/] \d+`,
  '(?:willing|able|ready|happy|open|free|available|must|can|will|to)(?: to)? (?:travel|relocate|fly)',
  'travel (?:and [^ ,]+ )?(?:is |will be )?(?:paid|covered|provided|included|expenses|required)',
  '(?:casting|art|creative) (?:directors?|team)|role models?|self tapes?|in person|nail polish',
  '(?:any|all|either) (?:genders?|ages?|levels?|languages?|experience(?: levels?)?|locations?)',
  '(?:no|without) (?:(?:prior|previous|acting) )*experience (?:is )?(?:needed|required|necessary)',
].map(phrase);

/** Introduces somebody or something other than the artist wanted. */
const REFERENCE = phrase(
  '(?<!(?:would|id|wed) )like|similar to|resembling|(?:directed|produced|written) by|starring|opposite|contact',
);

export function ignoreAsides({ sentence }: Draft) {
  for (const aside of ASIDES) for (const span of sentence.find(aside)) sentence.ignore(span);
}

/** Productions that are made in a language. */
export const SPOKEN_PRODUCTION =
  'video|film|movie|feature|ad|advert|advertisement|commercial|tvc|series|serial|show|play|' +
  'musical|drama|documentary|album|song|podcast|project|production|channel|promo|thriller|pilot';
const IS_PRODUCTION = oneOf(
  `${SPOKEN_PRODUCTION}|campaign|shoot|photoshoot|event|wedding|party|launch|concert|tour|` +
    'festival|brand|game|app|catalogue|lookbook|sequence|scene|gig',
);

const OPENS_PURPOSE = phrase(
  '(?:for|in|on|at) (?:an?|the|our|my|this|upcoming)|for|to (?:play|portray) (?:an?|the)|as (?:an?|the)',
);
const SEEKING = endsWith(
  '(?:look(?:ing|out)?|search(?:ing)?|hunt(?:ing)?|scouting|call|casting|auditions?|hiring|' +
    'requirement|openings?|ask(?:ing)?)',
);
const ENDS_PURPOSE = oneOf(
  ',|who|that|with|must|should|need|needs|needed|want|wanted|looking|seeking|speaks?|speaking|' +
    'fluent|aged?|based|near|in|from|around|within|can|knows?',
);
const BEING_SERVED = oneOf('women|men|kids|children|brides?|grooms?|girls|boys');

/**
 * The clauses that describe the job rather than the artist: "for a music video", "to play a singer".
 * "for audiobooks" names a speciality instead, and is not one of them.
 */
export function findPurposes(draft: Draft): Span[] {
  const { sentence } = draft;
  const people = findPeople(draft);
  return sentence.find(OPENS_PURPOSE).flatMap((opening) => {
    let end = opening.end;
    while (!ENDS_PURPOSE.test(sentence.keyAt(end))) end++;
    const keys = sentence.tokens.slice(opening.end, end).map(({ key }) => key);
    let production = keys.findIndex((key) => IS_PRODUCTION.test(key));
    while (production >= 0 && IS_PRODUCTION.test(keys[production + 1] ?? '')) production++;
    if (production >= 0) end = opening.end + production + 1;

    const namesPerson = people.some(({ start }) => start >= opening.end && start < end + 1);
    const followsPerson = people.some(({ start }) => start < opening.start);
    const isSought = SEEKING.test(sentence.before(opening)) && (namesPerson || production < 0);
    if (isSought || (namesPerson && !followsPerson)) return [];
    const words = sentence.keys(opening);
    const isPurpose =
      production >= 0
        ? words !== 'for' || keys.length > 1
        : words === 'for'
          ? BEING_SERVED.test(keys[0] ?? '')
          : !/^(in|on|at) /.test(words) && followsPerson;
    return isPurpose ? [{ start: opening.start, end }] : [];
  });
}

const LIKENESS = phrase('type|look ?alike|style|vibe');

/** "like Priya Rao" and "a Priya Rao type" name someone who is not being searched for. */
export function ignoreReferences({ sentence, vocabulary }: Draft) {
  const isName = (at: number) =>
    sentence.isFreeWord(at) &&
    !isOrdinary(sentence.keyAt(at)) &&
    vocabulary.beginsNameWord(sentence.keyAt(at));
  for (const span of sentence.find(REFERENCE)) {
    while (isName(span.end)) span.end++;
    sentence.ignore(span);
  }
  for (const span of sentence.find(LIKENESS)) {
    while (isName(span.start - 1)) span.start--;
    sentence.ignore(span);
  }
}
