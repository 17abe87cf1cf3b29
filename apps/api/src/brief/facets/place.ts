import { distanceKm, MAX_MORE_CENTRES, RADIUS_KM, type City } from '@callboard/contract';
import type { Knowledge } from '../knowledge';
import { stanceOf } from '../structure/stance';
import { STANDING, standingOf } from '../structure/standing';
import type { Statement } from '../structure/statement';
import { endsWith, holds, phrase, startsWith, type Span } from '../text/sentence';
import { GENDERED, PEOPLE } from '../text/words';
import type { TradeFinding } from './category';
import { at, best, type Choice, type Finding, type Scoped } from './finding';
import { placeNames, type PlaceName } from './place-names';

export type PlaceFinding = Finding &
  /** Where the artist must live, is asked for ("dancers in Pune"), would best live, is to work, or is to audition. */
  (
    | { kind: 'home' | 'likely' | 'wish' | 'work' | 'audition' | 'named'; cities: PlaceName[] }
    | { kind: 'distance'; km: number }
    /** "Locals only" with no town, "from anywhere", "remote" and "near me". */
    | { kind: 'local' | 'open' | 'remote' | 'nearMe' }
  );

const KM_PER_MILE = 1.609344;
/** Closer than this, two names are one place: "Andheri, Mumbai". */
const SAME_PLACE_KM = 25;

const DISTANCE = phrase(
  '(?:(?:within|in|up ?to|max|under) (?:an? )?)?(?<amount>\\d+(?:\\.\\d+)?) (?:(?<miles>mi|miles?)|kms?|kilomet(?:er|re)s?)(?: (?:radius|away|range))?',
);
const SIGNS = [
  [
    'nearMe',
    phrase(
      '(?:near|around|close to|of|from) (?:me|us|here|my location)|near ?by|close by|in (?:my|our) (?:area|city)|(?:nearest|closest)(?: first| to me)?',
    ),
  ],
  [
    'remote',
    phrase(
      'remote(?:ly)?(?! (?:village|island|town|farm|cabin|location|area|mountain))|work from home|wfh|(?:from|in) (?:your )?(?:own )?home(?: studio)?|from your own (?:booth|studio)|source connect',
    ),
  ],
  [
    'open',
    phrase(
      'anywhere|worldwide(?= ,| $)(?<=(?:from|talent|open|apply) \\w+)|nationwide|pan india|all over|(?:any|every) (?:city|location|country|time ?zone)|all countries|location (?:[:-] |is )?no bar|outstation (?:\\w+ )?(?:welcome|can|ok)',
    ),
  ],
  [
    'local',
    phrase(
      'locals?(?! (?:travel|transport|conveyance|language|dialect|accent|slang|business|brand|theatre|community|band|charity|pub|school|time|news|radio|tv|and))|locally|no outstation|(?:other cities|outstation|out of town|elsewhere)(?: \\S+){0,2} (?:will not|wont|need not|not|cannot|dont)|' +
        '(?:no|not|cannot|cant) (?:\\w+ ){0,2}(?:accommodation|relocation|housing|lodging|stay|flying)|(?:you should|must) be too|(?:so|as) (?:should|must) you|' +
        '(?:live|living|based|be) (?:there|here|nearby|close by|in (?:the|this) (?:city|area|region)|in town|within)|(?:commut\\w+|driving) distance|able to commute',
    ),
  ],
] as const;

const AREA = '(?: (?:the|greater|central|north|south|east|west|downtown|metro))*';
const NEAR =
  '(?:in|at|near|around|out of|close to|outside)(?: (?:and|or|/) (?:around|near|close to|nearby))?';
const HOME_BEFORE = endsWith(
  `(?:(?:based|located|living|lives?|resid\\w+|stay(?:ing|s)?|settled|base|hires?|locals?|already|(?:must|should|needs? to|ha(?:s|ve) to)(?: already| currently| also)? be(?: available| present| already| currently| physically)?|(?:be|only|if|you are|${PEOPLE}) (?:currently|presently)|(?:own )?(?:accommodation|housing|place to stay)) (?:locally )?${NEAR}|` +
    `(?:local|close|closest|nearest|commutable|commute|native) to|(?:residents?|reach|distance|radius|hours?|minutes|mins|drive|commute) (?:of|from|to|around)|in (?:and|or) (?:around|near)|` +
    `(?:(?:${PEOPLE}|${GENDERED}|only|be|those|anyone|kids|children) )(?:only )?from)${AREA}`,
);
const HOME_AFTER = startsWith(
  `(?:[^ ,]+ )?based|base|address|(?:area )?(?:locals?|residents?)|(?:area |region |side )?(?:(?:${PEOPLE}|${GENDERED}|kids|[a-z]+(?:ers|ors|ists|els|ians)) )?(?:only|please|pls)|(?:ke|wale|se hi)`,
);
const OF_THE_COMPANY = startsWith(
  'based (?:[^ ,]+ ){0,2}(?:company|house|studio|agency|brand|label|start ?up|firm|band|theat(?:re|er)|group|collective|troupe|team|channel|client|charity|organi[sz]ation|platform|production|producers?|filmmaker|choir|orchestra|ensemble|business|magazine|network|podcast|festival|restaurant|school)',
);
const SOMEBODY_ELSE = holds(
  'we|were|our|i|im|she|he|company|studio|agency|band|brand|house|team|client|director|office|project|production|role|job|position',
);
const ASKS = holds(
  'you|must|should|needs?|looking|seeking|only|want|someone|applicants?|candidates?',
);
const IN_THE_STORY = endsWith(
  'set (?:in|around|near)|(?:grew up|born|raised|returns?|returning|moved|moves|arrives?|fled|originally) (?:in|from|to)|takes? place in',
);
const OF_A_THING = startsWith(
  '(?:(?:or|and|/) [^ ]+ )?(?:accents?|slang|dialect|style|gharana|lingo|tapori|boli|look|born)',
);
const AUDITIONS = holds('auditions?|callbacks?|recalls?|casting');
const WORKS = holds(
  'shoots?|shooting|film(?:s|ing|ed)?|rehears\\w+|record\\w+|studio|location|venue|event|show|gig|perform\\w+|work\\w*|office|site|hiring|based|wedding|runs',
);
const JOINS = /^(?:,|\/|or|and|, (?:or|and)|or (?:in|near)|-|)$/;

function kindOf(statement: Statement, span: Span, trades: TradeFinding[]) {
  const [before, after] = [statement.before(span), statement.after(span)];
  const zone = statement.zones[span.start];
  const stance = stanceOf(statement, span, 2);
  if (
    zone === 'story' ||
    IN_THE_STORY.test(before) ||
    OF_A_THING.test(after) ||
    stance === 'unwanted' ||
    stance === 'waived'
  )
    return undefined;
  const [inClause] = statement.sidesOf(span);
  const wanted = trades.filter(({ standing }) => standing >= STANDING.stated);
  const followsTrade = wanted.some(
    ({ end }) =>
      end < span.start &&
      /^(?:, (?:[^,]+ , ){1,3})?(?:only |needed |wanted |required )?(?:from|in|near|around)(?: the)?$/.test(
        statement.keys({ start: end, end: span.start }),
      ),
  );
  const isHome = HOME_BEFORE.test(before) || HOME_AFTER.test(after) || statement.label === 'home';
  if (zone === 'character' && !/\bbased\b/.test(`${before} ${after}`)) return undefined;
  const isOthers =
    (/\bfrom$/.test(before) &&
      standingOf(statement, span) === STANDING.passing &&
      !ASKS.test(inClause)) ||
    OF_THE_COMPANY.test(after) ||
    (SOMEBODY_ELSE.test(inClause) &&
      !ASKS.test(inClause) &&
      !wanted.some(({ start }) => start < span.start)) ||
    /^based (?:[^ ,]+ ){1,3}(?:(?:is |are )?(?:looking|seeking|casting|hiring)|seeks|needs)/.test(
      after,
    );
  if (isHome && !isOthers) return stance === 'nice' ? 'wish' : 'home';
  if (!isOthers && (followsTrade || /^(?:area|region)(?: ,|$)/.test(after)))
    return stance === 'nice' ? 'wish' : 'likely';
  if (statement.isTyped && stance === 'nice') return 'wish';
  const whole = statement.keys({ start: 0, end: span.start });
  if (AUDITIONS.test(inClause) || statement.label === 'apply') return 'audition';
  if (isOthers || statement.label === 'place' || statement.label === 'dates' || WORKS.test(whole))
    return 'work';
  return AUDITIONS.test(whole)
    ? 'audition'
    : /\bfrom$/.test(before) && !statement.isTyped
      ? undefined
      : 'named';
}

export function findPlaces(
  statement: Statement,
  knowledge: Knowledge,
  trades: TradeFinding[],
): PlaceFinding[] {
  const found: PlaceFinding[] = [];
  for (const span of statement.find(DISTANCE)) {
    const km = Math.round(Number(span.groups.amount) * (span.groups.miles ? KM_PER_MILE : 1));
    const isRadius =
      statement.isTyped ||
      /^(?:of|from|radius)/.test(statement.after(span)) ||
      /within|radius/.test(statement.keys(span));
    if (isRadius)
      found.push({
        ...at(statement, span),
        kind: 'distance',
        km: Math.min(RADIUS_KM.max, Math.max(RADIUS_KM.min, km)),
      });
  }
  const lists: PlaceName[][] = [];
  for (const name of placeNames(statement, knowledge)) {
    const previous = lists.at(-1)?.at(-1);
    if (previous && JOINS.test(statement.keys({ start: previous.end, end: name.start })))
      lists.at(-1)?.push(name);
    else lists.push([name]);
  }
  for (const cities of lists) {
    const span = { start: cities[0].start, end: cities[cities.length - 1].end };
    const isMeasured = found.some(({ kind, end }) => kind === 'distance' && end === span.start - 1);
    const kind = isMeasured ? 'home' : kindOf(statement, span, trades);
    if (kind) found.push({ ...at(statement, span), kind, cities });
  }
  for (const [kind, pattern] of SIGNS) {
    for (const span of statement.find(pattern)) {
      const zone = statement.zones[span.start];
      const isRefusal = /\b(?:no|not|cannot|cant|wont|dont)\b/.test(statement.keys(span));
      const isMeant =
        zone !== 'story' &&
        zone !== 'character' &&
        (isRefusal ||
          (stanceOf(statement, span) ?? 'must') === 'must' ||
          (kind !== 'local' && stanceOf(statement, span) === 'nice'));
      const isOfACharacter =
        kind === 'local' &&
        /\b(?:an?|the)$/.test(statement.before(span)) &&
        !/^(?:hire|base|artist|talent|$)/.test(statement.after(span)) &&
        !trades.some(({ start, standing }) => start >= span.end && standing === STANDING.sought);
      if (isMeant && !isOfACharacter && (kind !== 'nearMe' || statement.isTyped))
        found.push({ ...at(statement, span), kind });
    }
  }
  for (const span of [...lists.flat(), ...found.filter(({ kind }) => kind === 'distance')])
    statement.take(span);
  return found;
}

export interface Places {
  centres: Choice<City>[];
  /** Without one, the first centre only ranks. */
  radiusKm: number | undefined;
  nearMe: Choice<number> | undefined;
  /** Where the work is. */
  venue: City | undefined;
  isRemote: boolean;
  /** The other words that these came from. */
  cues: Finding[];
}

function centresOf(findings: PlaceFinding[]): Choice<City>[] {
  const names = findings.flatMap((each) =>
    'cities' in each ? each.cities.map((name) => ({ name, from: at(each.statement, name) })) : [],
  );
  const centres: Choice<City>[] = [];
  for (const { name, from } of names.slice(0, 20)) {
    const isWithin = ({ name: other }: (typeof names)[number]) =>
      other.population > name.population &&
      distanceKm(other.city.geo, name.city.geo) < SAME_PLACE_KM &&
      !/^(?:or|\/|and) /.test(from.statement.after(from)) &&
      !/(?:or|\/|and)$/.test(from.statement.before(from));
    if (
      !names.some(isWithin) &&
      !centres.some(({ value }) => distanceKm(value.geo, name.city.geo) === 0)
    )
      centres.push({ value: name.city, from });
  }
  return centres.slice(0, MAX_MORE_CENTRES + 1);
}

const NEARER_THE_WORK = { work: 3, audition: 2, named: 1 };

export function decidePlaces({ own, shared }: Scoped<PlaceFinding>): Places {
  const all = [...own, ...shared];
  const ofKind = (kind: PlaceFinding['kind'], among = all) =>
    among.filter((each) => each.kind === kind);
  const isFree = (among: PlaceFinding[]) =>
    ofKind('remote', among).length + ofKind('open', among).length > 0;
  const [distance] = all.flatMap((each) => (each.kind === 'distance' ? each : []));
  const km = distance?.km ?? RADIUS_KM.near;
  const isTyped = all.some(({ statement }) => statement.isTyped);

  const ownHomes = ofKind('home', own);
  const homes = ownHomes.length > 0 || isFree(own) ? ownHomes : ofKind('home', shared);
  const likeliest = best(all, ({ kind }) =>
    kind === 'work' || kind === 'audition' || kind === 'named'
      ? isTyped
        ? 4 - NEARER_THE_WORK[kind]
        : NEARER_THE_WORK[kind]
      : 0,
  );
  // Of "Hatton Garden, London", the city is the surer.
  const venues = best(likeliest, (each) =>
    'cities' in each && each.statement === likeliest[0].statement
      ? Math.max(...each.cities.map(({ population }) => population)) + 1
      : 0,
  ).slice(0, 1);
  const [local] = isFree(own) ? [] : ofKind('local');
  const wishes = ofKind('wish');
  const likely = isFree(all) || wishes.length > 0 ? [] : ofKind('likely').slice(0, 1);
  const mustBeThere = (isTyped || local) && !isFree(all) && wishes.length === 0;
  const required = centresOf(
    homes.length > 0 ? homes : likely.length > 0 ? likely : mustBeThere ? venues : [],
  );
  const centres =
    required.length > 0
      ? required
      : centresOf(wishes.length > 0 ? wishes : isFree(all) ? [] : venues).slice(0, 1);

  const isFromHere =
    distance && !/^(?:of|from|around) (?!me|us|here)/.test(distance.statement.after(distance));
  const here = ofKind('nearMe').at(0) ?? local ?? (isFromHere ? distance : undefined);
  const nearMe = isTyped && centres.length === 0 && here ? { value: km, from: here } : undefined;
  return {
    centres,
    radiusKm: required.length > 0 ? km : undefined,
    nearMe,
    venue: (
      (venues.at(0)?.kind === 'work' ? centresOf(venues) : centres).at(0) ?? centresOf(venues).at(0)
    )?.value,
    isRemote: ofKind('remote').length > 0,
    cues:
      required.length > 0 || nearMe
        ? [distance, local, here].filter((each) => each !== undefined)
        : [],
  };
}
