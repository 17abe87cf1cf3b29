import { endsWith, startsWith, type Sentence, type Span } from './sentence';

const NEGATOR =
  'no|not|non|never|without|except|excluding|exclude|avoid|neither|other than|apart from|outside(?: of)?|' +
  'dont|doesnt|neednt|isnt|arent|cant|cannot|shouldnt|mustnt';
const BRIDGE =
  'an?|the|any|for|to|be|too|from|in|near|based|need|want|have|know|speak|necessarily|looking|' +
  'required|complete|absolute|total';
const WORD = String.raw`[^ ,]+`;

/** "no beginners", "does not need to speak Hindi", and the "Pune" of "not from Mumbai or Pune". */
export const NEGATION = endsWith(
  `(?:${NEGATOR})(?: (?:${BRIDGE}))*(?: ${WORD}(?: ${WORD})? (?:or|nor|/))*`,
);

const OPTIONAL = startsWith(
  '(?:(?:speaking|experience|skills?|training) )?(?:(?:is|are|would be|will be) )?' +
    '(?:(?:not|isnt) (?:required|needed|necessary|essential|mandatory|a must)|optional|' +
    'an? (?:big )?(?:plus|bonus|advantage)|(?:are |also )*welcome|(?:can|may) (?:also )?apply|' +
    'nice to have|ok|okay|fine)',
);

export const isNegated = (sentence: Sentence, span: Span) => NEGATION.test(sentence.before(span));

/** "Hindi is a plus" and "freshers welcome" rule nobody out, so they must not filter. */
export const isOptional = (sentence: Sentence, span: Span) => OPTIONAL.test(sentence.after(span));

export const isWanted = (sentence: Sentence, span: Span) =>
  !isNegated(sentence, span) && !isOptional(sentence, span);
