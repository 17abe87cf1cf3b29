import { endsWith, holds, oneOf, startsWith, wordAt, type Span } from '../text/sentence';
import type { Statement } from './statement';

/** Whether something is needed, wished for, not needed, or unwanted. */
export type Stance = 'must' | 'nice' | 'waived' | 'unwanted';

const NEEDED =
  'required|needed|necessary|essential|mandatory|compulsory|(?:a )?must|a requirement|vital|crucial|imperative|important|expected|non negotiable|key|zaroori|chahiye';
const DEMANDS =
  'must|should|needs?(?: to)?|ha(?:s|ve) to|required?s?(?: to)?|requiring|needed|essential|mandatory|compulsory|expected to|calls for|demands';
const ABILITY =
  'able to|ability to|can|knows?|knowing|knowledge|trained|certified|qualified|licensed|adept|(?:has|have) (?:shot|cut|edited|done|played|performed|worked)|rooted|steeped|ease|capable|familiar|familiarity|training|skilled|skills|proficient|proficiency|fluent|fluency|native|speaks?|speaking|spoken|understands?|' +
  'experience|experienced|background|expert|expertise|specialis\\w+|specializ\\w+|versed|comfortable|confident|competent|command|mastery|grounding|' +
  'strong|excellent|solid|advanced|good|great|exceptional|impeccable|perfect|sharp|proven|plays?|bilingual|trilingual|portfolio|credits|track record|valid|full|clean|(?:fast|quick|best|brilliant|skilful|talented) at|who|with';
const BRIDGE = oneOf(
  'an?|the|be|to|in|on|at|of|with|from|off|fly|handle|handling|operating|flying|riding|reading|have|has|hold|do|is|are|how|both|either|also|very|really|well|fully|highly|real|genuine|some|basic|prior|previous|' +
    'professional|professionally|classical|classically|formal|formally|live|your|their|own|uk|least|level|high|read|write|and|or|/|use|using|shooting|doing|performing|working|' +
    'work|perform|sing|dance|shoot|edit|cut|operate|ride|drive|clear|clean|pure|proper|conversational|natural|authentic|neutral|adobe|years?|\\d+|\\+|(?:styles?|forms?)',
);
const OF_A_SKILL =
  'skills?|experience|exp|training|technique|background|knowledge|ability|abilities|fluency|proficiency|expertise|chops|credits?|portfolio|' +
  'speaking|speakers?|language|diction|pronunciation|dance|dancing|singing|music|makeup|make up|styles?|work|vocals|range|[a-z]{4,}ing|[a-z]+graphy|direction';

const DEMAND_LEAD = holds(DEMANDS);
const MUST_LEAD = new RegExp(`^.*(?:^| )(?:${DEMANDS}|${ABILITY})(?: |$)`);
const NICE_LEAD = holds(
  'ideally|preferabl[ey]|prefer|preferred|preference|priority|bonus|plus (?:if|points?)|a plus|advantage|desirable|optional(?:ly)?|nice to have|good to have|' +
    '(?:love|like) it if|(?:great|nice|good|helpful|useful|lovely|better|helps) if|if you|if (?:she|he|they)|extra (?:points|credit|marks)|brownie points|such as|eg|for example|maybe|possibly|perhaps|may',
);
const WAIVED_LEAD = holds(
  '(?:dont|doesnt|not|no|never) (?:necessarily |actually |really )?(?:need|have to|require|required to|necessary|essential|expect|expected|matter|looking)|neednt|need not|regardless|even if',
);
const NEGATED = endsWith(
  '(?:no|(?<=with )little|not|non|never|without|except|excluding|exclude|avoid|neither|other than|apart from|outside(?: of)?|rather than|instead of|dont|doesnt|isnt|arent|cant|cannot|shouldnt|mustnt)' +
    '(?: (?:an?|the|any|for|to|be|too|from|in|near|based|want|have|know|speak|complete|absolute|total|prior|previous|formal|just|strictly))*(?: [^ ,]+(?: [^ ,]+)? (?:or|nor|/))*',
);
const NICE_TAIL = holds(
  '(?:an?|big|huge|added|definite|real|major) (?:plus|bonus|advantage|asset|benefit)|(?:is|are|be) (?:plus|bonus|advantage)|plus points?|bonus|advantageous|' +
    'prefer+ed|preferable|preference|priority|prioriti[sz]ed|desirable|desired|optional|ideal|helpful|helps?|useful|handy|beneficial|appreciated|valued|encouraged|welcomed?|' +
    '(?:nice|good|great) to have|(?:would|will|could) be (?:\\w+ )?(?:nice|great|good|lovely|wonderful|amazing|brilliant|fantastic|awesome|cool|considered)|' +
    '(?:can|may) (?:also )?apply|if possible|if you (?:have|can)|even better|wouldnt hurt|let us know|(?:ok|okay|fine)(?: too)?$|chalega|(?:or|/) (?:similar|equivalent|other|any)',
);
const WAIVED_TAIL = holds(
  `(?:not|isnt|arent|never) (?:\\w+ly |at all |be )?(?:${NEEDED}|a dealbreaker|an issue)|(?:doesnt|does not|dont) matter|no bar|(?:be|is|are) (?:provided|taught|supplied|given|dubbed)`,
);
const MUST_TAIL = startsWith(
  `(?:(?:(?:and|or|/|of) [^ ]+(?: [^ ]+)?|${OF_A_SKILL}|well|fluently) )*(?:(?:(?:is|are|both|all|also|absolutely|strictly|very) )*(?:${NEEDED}|only)|(?:should|must|has to) be|(?:\\S+ )?(?:aa?|ho)n[ai] chahiye)|` +
    '(?:(?:and|or|/) [^ ]+(?: [^ ]+)? )*(?:(?:dance|makeup|music|[a-z]{4,}ing|[a-z]+graphy) )?(?:experience|credits?|background|training|trained|technique|skills|fluency|fluent|fluently|speaking|speakers?|proficiency|experts?|specialists?)',
);
const VERDICT = oneOf(
  `(?:(?:this|it|that|which|both|all|is|are|its|thats) )*(?:(?<must>${NEEDED})|(?<either>either(?: is| will)? \\w+))`,
);
const THIRD_PERSON = holds('she|he|her|his|shes|hes|we|our');
const JOINED = holds('and|or|/');
const MAX_ITEM_WORDS = 4;

const wordCount = (keys: string) => (keys ? keys.split(' ').length : 0);

/** Whether nothing but small words and earlier items of a list lie between a cue and its object. */
function reaches(gap: string, strays: number) {
  const item = gap.replace(/^.*(?:^| )(?:and|or|\/)(?: |$)/, '');
  const words = item.split(' ').filter(Boolean);
  const first = words.findIndex((word) => !BRIDGE.test(word));
  // An adjective may stand between them, but "able to pull from showrooms" is about pulling.
  const governs =
    first >= 0 &&
    words.slice(first + 1).some((word) => /^(?:from|with|in|on|at|to|for|of|the|an?)$/.test(word));
  return (
    wordCount(gap) <= 8 && !governs && words.filter((word) => !BRIDGE.test(word)).length <= strays
  );
}

function leadOf(before: string, strays: number): Stance | undefined {
  const afterDemand = before.replace(/^.*\b(?=(?:and|but) (?:must|should))/, '');
  if (WAIVED_LEAD.test(afterDemand)) return 'waived';
  if (NEGATED.test(before)) return 'unwanted';
  if (NICE_LEAD.test(afterDemand)) return 'nice';
  if (
    THIRD_PERSON.test(before) &&
    !DEMAND_LEAD.test(before) &&
    !/ (?:looking for|seeking|want|after) /.test(before)
  )
    return undefined;
  const cue = MUST_LEAD.exec(before);
  return cue && reaches(before.slice(cue[0].length), strays) ? 'must' : undefined;
}

function tailOf(after: string): Stance | undefined {
  // In "Hindi is a must and Tamil a plus", the first verdict is Hindi's.
  const own = after.replace(
    / (?:and|with|as) (?=.+)(?<=(?:must|essential|required|needed|compulsory|mandatory) \w+ ).*/,
    '',
  );
  if (NICE_TAIL.test(own)) return 'nice';
  if (WAIVED_TAIL.test(own)) return 'waived';
  return MUST_TAIL.test(own) ? 'must' : undefined;
}

/** What the next clause says of this one: "(must)", ", though not essential", or a list's verdict. */
function fromWhatFollows(statement: Statement, clause: Span): Stance | undefined {
  let isListed = wordCount(statement.keys(clause)) <= MAX_ITEM_WORDS;
  for (let at = clause.end + 1, isNext = true; at < statement.length; at++) {
    if (statement.endsClause(at)) continue;
    const next = statement.clauseOf(wordAt(at));
    const keys = statement.keys(next);
    const tail = tailOf(keys);
    if (isNext && VERDICT.test(keys)) return 'must';
    const isOnlyAVerdict =
      /^(?:(?:it|its|this|that|thats|is|are|would|will|be|an?|very|strongly|highly|much) )*(?:not|plus|bonus|prefer+ed|preferabl.|ideal(?:ly)?|optional|desirable|nice|good to|helpful|advantage|added|let us|if possible)\b/.test(
        keys,
      ) && wordCount(keys) <= 5;
    if (isOnlyAVerdict && !/^(?:ideally|preferably) ./.test(keys))
      return !isNext
        ? undefined
        : tail || /^(?:plus|ideally|preferably|advantage)$/.test(keys)
          ? 'nice'
          : undefined;
    const closesList =
      JOINED.test(keys.split(' ').slice(0, MAX_ITEM_WORDS).join(' ')) || / (?:are|all) /.test(keys);
    if (
      !isListed ||
      statement.keyAt(at - 1) !== ',' ||
      MUST_LEAD.test(keys.split(' ')[0]) ||
      NICE_LEAD.test(keys.split(' ')[0])
    )
      return undefined;
    if (closesList)
      return (
        tail ?? tailOf(keys.replace(/^.*? (?=and |or )/, '')) ?? fromWhatFollows(statement, next)
      );
    isListed = !tail && wordCount(keys) < MAX_ITEM_WORDS;
    [at, isNext] = [next.end, false];
  }
  return undefined;
}

/** The cue that opens the list which this clause goes on with: "must know jazz, ballet and tap". */
function fromWhatPrecedes(statement: Statement, clause: Span): Stance | undefined {
  for (let at = clause.start - 2; at >= 0 && /^[,:-]$/.test(statement.keyAt(at + 1)); at--) {
    if (statement.endsClause(at)) continue;
    const previous = statement.clauseOf(wordAt(at));
    const keys = statement.keys(previous);
    if (/^(?:nice|waived)$/.test(tailOf(keys) ?? ''))
      return statement.keyAt(at + 1) === ':' ? 'nice' : undefined;
    const lead = leadOf(keys, 2);
    if (lead) return lead === 'unwanted' || lead === 'waived' ? undefined : lead;
    if (wordCount(keys) >= MAX_ITEM_WORDS) return undefined;
    at = previous.start - 1;
  }
  return undefined;
}

/**
 * What the words around a span say of it, if they say anything. `strays` is how many unknown
 * words may part it from its cue, as "read from" does in "able to read from a teleprompter".
 */
export function stanceOf(statement: Statement, span: Span, strays = 1): Stance | undefined {
  const clause = statement.clauseOf(span);
  const [before, after] = statement.sidesOf(span);
  const [lead, tail] = [leadOf(before, strays), tailOf(after)];
  if (lead === 'unwanted') return tail ? 'waived' : lead;
  if (lead === 'nice' || lead === 'waived') return lead;
  if (tail === 'nice' || tail === 'waived') {
    const isAnotherThing = DEMAND_LEAD.test(before) && /(?:^| )(?:and|with|as) /.test(after);
    return lead && isAnotherThing ? lead : tail;
  }
  const following = fromWhatFollows(statement, clause);
  const isDemanded = lead === 'must' && DEMAND_LEAD.test(before);
  if (following && following !== 'must' && !isDemanded && !holdsVerdict(after)) return 'nice';
  if (statement.label === 'nice' && !isDemanded) return 'nice';
  const isItem = reaches(before, strays);
  const preceding = isItem && !lead ? fromWhatPrecedes(statement, clause) : undefined;
  if (preceding === 'nice' && !holdsVerdict(after)) return preceding;
  return lead ?? tail ?? following ?? preceding;
}

const VERDICT_WORD = holds(NEEDED);
const holdsVerdict = (keys: string) => VERDICT_WORD.test(keys);

/** Anything but a wish, a waiver or a refusal. */
export const isWanted = (statement: Statement, span: Span) =>
  (stanceOf(statement, span) ?? 'must') === 'must';

/** "must", "should" or "required" stands in the span's clause, rather than just "can" or "good". */
export function isDemanded(statement: Statement, span: Span) {
  const [before, after] = statement.sidesOf(span);
  return DEMAND_LEAD.test(before) || holdsVerdict(after);
}
