import { isArea } from '../../reference/cities';
import { everydayLanguageNamed } from '../../reference/languages';
import type { Knowledge } from '../knowledge';
import type { Statement } from '../structure/statement';
import { isFiller, isGlue, isOrdinary } from '../text/english';
import { endsWith, oneOf, startsWith, type Span } from '../text/sentence';
import { NOT_A_LANGUAGE } from './language';
import type { Skill, SkillIndex } from './skill-index';

const MAX_SKILL_WORDS = 4;

/** What else a skill is called, for when no artist has it in the notice's own words. */
const OTHER_NAMES: [RegExp, string][] = [
  [
    oneOf('rid(?:e|es|ing) (?:an? )?horses?|horse(?:back)? riders?|equestrians?|horsemanship'),
    'horse riding',
  ],
  [oneOf('ramp(?: walk)?|catwalk'), 'runway'],
  [oneOf('comedy timing|comedic timing'), 'comic timing'],
  [oneOf('mocap|mo cap|performance capture'), 'motion capture'],
  [oneOf('autocue|prompter'), 'teleprompter'],
  [oneOf('special effects(?: make ?up)?'), 'sfx'],
  [oneOf('improvis(?:e|es|er|ers|ing)'), 'improv'],
  [oneOf('rid(?:e|es|ing) an? (?:bicycle|cycle)|cyclists?'), 'cycling'],
  [oneOf('(?:sight read|read music|sight readers?|reads music)'), 'sight reading'],
  [oneOf('(?:home|own) (?:recording )?(?:booth|setup|set up|studio)'), 'home studio'],
  [oneOf('colou?r grade|grading|colou?r correction'), 'colour grading'],
  [oneOf('sword ?(?:play|work|fight)'), 'sword fighting'],
  [oneOf('gymnasts?'), 'gymnastics'],
  [oneOf('martial artists?'), 'martial arts'],
  [oneOf('harmony|harmoni[sz]e'), 'harmonies'],
  [oneOf('drap(?:e|ing) (?:an? )?sar(?:ee|i)s?|sari draping'), 'saree draping'],
  [oneOf('fiddle'), 'violin'],
  [oneOf('docs?'), 'documentary'],
];

/** Words of longer skills that name nothing by themselves. */
const MEANS_NOTHING = oneOf(
  'accent|film|video|screen|stage|live|voice|character|studio|home|short|feature|web|high|low|body|hand|light|fire|unit|brand|crowd|game|' +
    'street|camera|design|production|work|music|performance|performing|technique|reading|timing|pro|motion|period|set|tv|senior|junior|background|main|' +
    'session|solo|backing|wardrobe|script|content|event|social|media|show|ad|dialogue|english|indian|american|british|western|physical|natural|real|professional|full',
);
const DOES_IT = endsWith('can|to|must|should|who|and|or|also|will');
const OF_A_KIND = startsWith(
  'dance|dancing|dancers?|singing|singers?|vocal\\w*|music|musicians?|make ?up|photograph\\w+|models?|technique|training|trained|skills|experience|background',
);

/** "swim", "swims" and "swimmer" give "swimming". */
function activitiesOf(word: string) {
  const stem = word.replace(/(?<!s)s$/, '').replace(/(?:er|e)$/, '');
  return stem.length < 3 || stem === 'rid'
    ? []
    : [`${stem}ing`, `${stem}${stem.slice(-1)}ing`, ...(/^danc/.test(word) ? ['dance'] : [])];
}

export const skillNamed = (skills: SkillIndex, name: string) =>
  skills.named(name.split(' '), true) ?? (name.includes(' ') ? undefined : skills.holding(name));

function skillAt(
  statement: Statement,
  span: Span,
  keys: string,
  { skills, trades }: Knowledge,
): Skill | undefined {
  const words = keys.split(' ');
  const last = words[words.length - 1];
  if (everydayLanguageNamed(keys) && !statement.isTyped) return undefined;
  if (
    words.length === 1 &&
    (isFiller(keys) ||
      /^(?:\d|.$)/.test(keys) ||
      (MEANS_NOTHING.test(keys) && statement.length > 1))
  )
    return undefined;
  if (trades.get(keys)?.isPerson) return undefined;
  const isOfAKind = OF_A_KIND.test(statement.after(span));
  const named = skills.named(words, false);
  if (named) return named;
  const otherName = OTHER_NAMES.find(([pattern]) => pattern.test(keys))?.[1];
  if (otherName) return skillNamed(skills, otherName);

  const isDone = /ers?$/.test(last) || DOES_IT.test(statement.before(span)) || last === 'dancing';
  for (const activity of isDone ? activitiesOf(last) : []) {
    const skill = skills.named([...words.slice(0, -1), activity], false);
    if (skill) return skill;
    if (words.length === 1 && trades.has(activity))
      return skills.holding(activity) ?? skills.holding(last);
  }
  if (
    words.length > 1 ||
    isArea(keys) ||
    (NOT_A_LANGUAGE.test(statement.after(span)) && !isOfAKind)
  )
    return undefined;
  const standsOut =
    !isOrdinary(keys) ||
    isOfAKind ||
    /ing$/.test(keys) ||
    !statement.sidesOf(span).join('') ||
    statement.label === 'must' ||
    trades.has(`${keys} player`) ||
    trades.has(keys) ||
    (span.start > 0 &&
      statement.isCapitalised(span.start) &&
      !statement.isCapitalised(span.start - 1));
  return standsOut ? skills.holding(keys) : undefined;
}

/** Where a sentence names skills that artists have. With `onlyLong`, those of several words. */
export function skillMentions(statement: Statement, knowledge: Knowledge, onlyLong: boolean) {
  return statement.lookUp(MAX_SKILL_WORDS, (keys, span) => {
    const first = statement.keyAt(span.start);
    const isLong = span.end - span.start > 1;
    if (
      isLong !== onlyLong ||
      (isLong && ((isGlue(first) && first !== 'a') || isGlue(statement.keyAt(span.end - 1))))
    )
      return undefined;
    // "Urdu diction" asks for the language, and "French horn" does not.
    const isLanguage =
      isLong &&
      (everydayLanguageNamed(keys) ||
        (everydayLanguageNamed(first) && !NOT_A_LANGUAGE.test(keys.slice(first.length + 1))));
    return isLanguage ? undefined : skillAt(statement, span, keys, knowledge);
  });
}
