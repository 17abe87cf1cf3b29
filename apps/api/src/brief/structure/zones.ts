import { isOrdinary } from '../text/english';
import { endsWith, holds, oneOf, phrase, startsWith, type Span } from '../text/sentence';
import {
  BILLING,
  CURRENCY,
  FEMALE_PART,
  GENDERED,
  MALE_PART,
  PRODUCTION,
  SEEKING,
} from '../text/words';
import { isAboutTheJob } from './labels';
import type { Statement, Zone } from './statement';

const ARTICLE = 'an?|the|our|this|my';
const RELATIVE = `${FEMALE_PART}|${MALE_PART}|parents?|friends?|partner|boss|teacher|carer|coach|mentor|rival|neighbou?r|version`;

/** The notice turns back to the person wanted. */
const RESUMES = startsWith(
  `${SEEKING}|(?:you|actors?|artists?|applicants?|candidates?|talent|performers?) (?:must|should|needs?|will need|ha(?:ve|s) to)|(?:but|and) we|so (?!many|much|far|that)\\S+`,
);
const RESUMES_CLAUSE = startsWith(
  `(?:[,:-]|but|so) (?:and )?(?:must|should|only|ideally|preferably|fluent|native|(?:playing )?age[ds]?|height|(?:${GENDERED})(?: ,| \\d| aged?| only| /|$))`,
);
const DEMAND = startsWith('must|should|has to|needs to|fluent|based');
const ENDS_JOB = startsWith(
  `we|i|who|that|with|must|should|needs?|needed|wanted|required|(?:is |are )?looking|seek(?:s|ing)|speaks?|speaking|fluent|aged?|based|near|within|can|knows?|about|to play|\\d\\d (?:-|to|\\+) (?!\\d+ (?:sec|min))`,
);
const IS_PRODUCTION = oneOf(PRODUCTION);
const NAMES_A_PART = holds(`roles?(?! play)|part|characters?|${BILLING}`);
const ABOUT_ARTIST = startsWith(
  '(?:also |really |genuinely )?(?:can|could|must|should|knows?|speaks?|understands?|looks?|lives?|identif\\w+|sounds?|plays?|sings?|swims?|dances?|rides?|' +
    'reads?|speciali[sz]es?|ha(?:s|ve)|is|are)',
);
const IS_SOMEBODY = oneOf(`${GENDERED}|${RELATIVE}|${BILLING}|young(?:er)?|old(?:er)?|\\d.*`);
const SEEKS = holds(SEEKING);
const OFFERS = holds(
  'jobs?|gig|commission|work|opportunity|opening|vacancy|position|role|part|contract|spot|slot|place|room',
);
const JUST_SOUGHT = endsWith(SEEKING);

interface Opener {
  pattern: RegExp;
  /** The zone that these words open, and where it ends, if they open one here. */
  open(statement: Statement, span: Span, people: Span[]): [Zone, end: number] | undefined;
}

function until(statement: Statement, from: number, ends: (at: number, rest: string) => boolean) {
  let at = from;
  for (; at < statement.length; at++) {
    const rest = statement.keys({ start: at, end: at + 5 });
    if (
      (at > from &&
        RESUMES.test(rest) &&
        !/^(?:needs?|wants?|seeks?|requires?|to \w+) (?!an? |\d)/.test(rest)) ||
      ends(at, rest)
    )
      break;
  }
  return at;
}
const toClauseEnd = (statement: Statement, from: number) =>
  until(statement, from, (at, rest) => statement.endsClause(at) || DEMAND.test(rest));
const toSentenceEnd = (statement: Statement, from: number) =>
  statement.isTyped
    ? toClauseEnd(statement, from)
    : until(statement, from, (_, rest) => RESUMES_CLAUSE.test(rest));

/** "to play Bonti, a widow", but not the "25-30, fluent in Tamil" that may follow. */
function toCharacterEnd(statement: Statement, from: number) {
  return until(statement, from, (at, rest) => {
    if (!statement.endsClause(at)) return DEMAND.test(rest);
    return !/^[,:-] (?:an?|the|who|whose|her|his|\S+s \w+)(?: |$)/.test(rest) || statement.isTyped;
  });
}

function purpose(statement: Statement, span: Span, people: Span[]): ReturnType<Opener['open']> {
  let end = until(
    statement,
    span.end,
    (at, rest) => statement.endsClause(at) || ENDS_JOB.test(rest),
  );
  let production = span.end;
  const isProduction = (at: number) => at < end && IS_PRODUCTION.test(statement.keyAt(at));
  while (production < end && !isProduction(production)) production++;
  const person = people.find(({ start }) => start >= span.end && start < end);
  const isOffered =
    person &&
    person.start <= span.end + 3 &&
    OFFERS.test(statement.before(span)) &&
    !people.some(({ end }) => end <= span.start);
  const isSought =
    isOffered || JUST_SOUGHT.test(statement.keys({ start: span.start - 3, end: span.end }));
  if (
    NAMES_A_PART.test(statement.keys({ start: span.end, end: production })) &&
    !(isSought && person)
  ) {
    return isSought ? undefined : ['character', toCharacterEnd(statement, span.end)];
  }
  const isLookedFor = /^(?:look|search|hunt|scout)/.test(statement.keyAt(span.start - 1));
  if (isSought && (isLookedFor || production === end || (person && person.start <= production + 2)))
    return undefined;
  if (production < end) {
    while (isProduction(production + 1)) production++;
    end = production + 1;
  }
  return ['job', end];
}

const OPENERS: Opener[] = [
  {
    pattern: phrase(
      `(?<!aged? |ages |is |of |at |, |looks? )about(?! \\d+ (?:[-,/+]|to|ft|years|yrs|cms?|$)| you)|story (?:of|follows|is|centres|centers)|` +
        `(?<!the |social |media |strong |a )follow(?:s|ing)(?= (?:an?|the|\\d|[a-z]+ ,))|(?:based|cent(?:er|r)(?:ed|e?s)) (?:on|around)|inspired by|revolves|tells|told by|in which|where(?= (?:an?|the|she|he|they))|` +
        `(?:${ARTICLE}) (?:story|plot|script|book|novel|film|play|piece|series|ad|spot) (?:follows|explores|shows|features|opens|sees)|(?<=^ )(?:the|this|our) (?:story|plot|piece|play|novel|book|film|series)(?! (?:needs|requires|calls|shoots|films|rehears|(?:is|will be) (?:\\w+ )?in )\\w*)`,
    ),
    open: (statement, { end }) => ['story', toSentenceEnd(statement, end)],
  },
  {
    pattern: phrase(
      '(?<!would |id |wed |d )like(?= (?:an?|the|[a-z]+ [a-z]+))|think|similar to|resembling|(?:directed|produced|written|created|led|choreographed) by|starring|dreams of|wants to (?:be|become)|used to be|was once|once(?= an? )|formerly',
    ),
    open: (statement, { end }) => ['story', toClauseEnd(statement, end)],
  },
  {
    pattern: phrase(
      `(?<!able |how |ability )to (?:play|portray|voice|double)(?: as| for)?|(?:will|youll|to) be playing|(?:will|youll|she|he|you) (?:also )?(?:plays?|voice|portray)|playing(?= an? | the )|` +
        `(?:role|part|character) of|(?:role|part) is(?= an? )|voice (?:of|for)(?! an? | the | our |$)|as(?= (?:an?|the) (?!local|plus|bonus|must|team))|character(?: name| is)?(?! (?:voices?|actors?|artists?|faces?))`,
    ),
    open(statement, span, people) {
      const next = statement.keyAt(
        span.end + (/^(?:the|an?)$/.test(statement.keyAt(span.end)) ? 1 : 0),
      );
      const playsMusic = people.some(
        ({ end }) =>
          end <= span.start &&
          /(?:ist|ian|er)s?$/.test(statement.keyAt(end - 1)) &&
          !/(?:art|perform)/.test(statement.keyAt(end - 1)),
      );
      const isBareThing =
        /play$/.test(statement.keys(span)) &&
        next === statement.keyAt(span.end) &&
        isOrdinary(next) &&
        !statement.startsUpperCase(span.end);
      const isPerson = IS_SOMEBODY.test(next);
      if ((playsMusic || isBareThing) && !isPerson) return undefined;
      return ['character', toCharacterEnd(statement, span.end)];
    },
  },
  {
    pattern: phrase('who|whose|whom|whos'),
    open(statement, span, people) {
      const isOfArtist =
        statement.keyAt(span.start) !== 'whose' &&
        !statement.zones.slice(Math.max(0, span.start - 2), span.start).some(Boolean) &&
        (statement.isTyped ||
          SEEKS.test(statement.before(span)) ||
          people.some(({ end }) => end <= span.start) ||
          /^(?:can|must)/.test(statement.after(span)) ||
          /^(?:someone|anyone|those|people|wom[ae]n|men|girls|boys|kids)\b/.test(
            statement.keys(statement.whole),
          ));
      if (
        isOfArtist &&
        (statement.isTyped ||
          SEEKS.test(statement.before(span)) ||
          ABOUT_ARTIST.test(statement.after(span)))
      )
        return undefined;
      return ['story', toSentenceEnd(statement, span.end)];
    },
  },
  {
    pattern: phrase(
      `opposite|alongside|behind|accompany(?:ing)?|(?:${RELATIVE})(?= (?:of|to) (?!play|be ))|(?:with|under|by|join|joining|including|featuring)(?= (?:${ARTICLE}|\\d|${GENDERED}|children|kids) )|` +
        `(?<!in |^ )(?:her|his|their)(?! (?:early|mid|late|teens|\\d0s|own|age))|audiences?|listeners|viewers|readers|guests|attendees|passengers|visitors|delegates|customers|(?<!cast |ensemble |crew |company |new )members|patients|contributors|celebrity(?! (?:stylist|makeup|make|photo|styling))|doubling|aimed at|target(?:ed|ing|s)?|reach|suitable for|followers|teach(?:ing)?|married to|in love with`,
    ),
    open(statement, span) {
      const end = toClauseEnd(statement, span.end + Number(statement.keyAt(span.end) === ':'));
      // The bracket of "our lead (42)" is theirs too.
      const hasBracket =
        statement.text({ start: end, end: end + 1 }) === '(' &&
        /^(?:\d|age|(?:fe)?male)/.test(statement.keyAt(end + 1)) &&
        !/^(?:with|by|under|of)$/.test(statement.keyAt(span.start));
      return ['other', hasBracket ? toClauseEnd(statement, end + 1) : end];
    },
  },
  {
    pattern: phrase(
      '(?<=^ )(?:the |our )?(?:audience|crowd|guests|viewers|listeners)|(?<=^ )(?:our(?! ideal)|my|the(?= (?:client|star|brand|couple|band|director|producer|customer)))(?= (?:[^ ,]+ ){1,3}(?:is|are|has|have|was) (?!looking|seeking|casting|hiring|after|auditioning|in need|in search|an? (?:opening|vacancy)))',
    ),
    open: (statement, { end }) => [
      'other',
      until(statement, end, (_, rest) => /^(?:must|should) /.test(rest)),
    ],
  },
  {
    pattern: phrase(
      `for|(?:in|on|at)(?= (?:${ARTICLE}|upcoming) (?:[^ ,]+ ){0,4}(?:${PRODUCTION}) )`,
    ),
    open: purpose,
  },
  {
    pattern: phrase(
      `send|write (?:to|in to)|apply (?:to|at|by|with|via|on)|e?mail|dm|whatsapp|submit|share|drop|bring|carry|wear|prepare|register|attach|include|contact|tag|` +
        `budget|pay(?:s|ment|ing)?|fees?|salary|usage|buyout|${CURRENCY}|(?:we|will) (?:provide|cover|supply|offer)|` +
        `(?<=^ |, |we |will )(?:shoots?|shooting|filming|films|rehears\\w+|recording|callbacks?|recalls?|dates?|call time|runs|performances?)(?! (?:for|experience))`,
    ),
    open: (statement, { end }) => ['terms', toSentenceEnd(statement, end)],
  },
];

function zoneOfLabel({ label, opensLine, tokens }: Statement): Zone | undefined {
  if (label === 'story') return opensLine || tokens[0].key !== 'we' ? 'story' : undefined;
  if (label === 'character' && opensLine) return 'character';
  if (label === 'look') return 'other';
  if (label === 'title') return 'job';
  return isAboutTheJob(label) ? 'terms' : undefined;
}

/** Marks the words that are not about the person wanted. `people` are its words for artists. */
export function markZones(statement: Statement, people: Span[]) {
  const { zones, label } = statement;
  const labelled = zoneOfLabel(statement);
  const startsAfresh = RESUMES.test(statement.keys({ start: 0, end: 5 })) && label !== 'story';
  if (labelled && !startsAfresh) {
    zones.fill(
      labelled,
      0,
      labelled === 'story' && statement.opensLine
        ? statement.length
        : until(statement, 0, (_, rest) => labelled !== 'story' && RESUMES_CLAUSE.test(rest)),
    );
  }
  const openings = OPENERS.flatMap(({ pattern, open }) =>
    statement.find(pattern).map((span) => ({ span, open })),
  );
  for (const { span, open } of openings.sort((a, b) => a.span.start - b.span.start)) {
    const within = zones[span.start];
    if (within === 'story' || within === 'terms') continue;
    const [zone, end] = open(statement, span, people) ?? [];
    const isNarrower =
      !within ||
      zone === 'story' ||
      (zone === 'other' && within === 'character') ||
      (zone === 'character' && within === 'job');
    if (zone && isNarrower)
      zones.fill(
        zone,
        zone === 'other'
          ? span.end
          : span.start + (zone === 'character' || zone === 'terms' ? 0 : 1),
        end,
      );
  }
}
