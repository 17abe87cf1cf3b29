import { EXPERIENCE_LEVELS, type Experience } from '@callboard/contract';
import { measureFinder } from './bounds';
import { chooseAmong } from './choices';
import type { Draft } from './draft';
import { endsWith, phrase, startsWith } from './sentence';

const LEVELS: [words: string, Experience[]][] = [
  ['semi (?:pro|professional)s?|mid (?:level|career)|intermediate|some experience', ['mid']],
  [
    '(?:new|fresh) (?:faces?|talent)|new ?comers?|freshers?|beginners?|novices?|amateurs?|' +
      'debutante?s?|first timers?|aspiring|emerging|upcoming(?= (?:actor|model|singer|artist|talent))|' +
      'up and coming|entry level|inexperienced|no experience|newbies?|junior|' +
      '(?<=^ |, )new(?= ,| $)|new(?= (?:§|female|male))',
    ['new'],
  ],
  [
    '(?:very|highly) experienced|professionals?|veterans?|seasoned|established|' +
      '(?<!(?:premiere|cut|logic|go) )pros?(?! tools)(?: level)?|' +
      'senior|experts?(?! (?:in|at))',
    ['pro'],
  ],
  ['experienced', ['mid', 'pro']],
];
const LEVEL_PHRASES = LEVELS.map(([words, values]) => ({ pattern: phrase(words), values }));

const findYears = measureFinder(String.raw`\d\d?`, 'experience|exp', 'years?|yrs?');
const OF_EXPERIENCE = startsWith(
  '(?:of )?(?:(?!old|with|and|no)[^ ,]+ )?(?:experience|exp)|in the (?:industry|business)',
);
const OF_TRAINING = startsWith('(?:of )?(?:[^ ,]+ )?(?:training|practice)');
const WITH = endsWith('with|has|having');
const levelAfter = (years: number) => (years < 2 ? 0 : years < 5 ? 1 : 2);

/** "5+ years of experience" is a level, and must be taken before it passes for an age. */
export function readYearsOfExperience({ sentence, params }: Draft) {
  for (const measure of findYears(sentence)) {
    const keys = sentence.keys(measure);
    if (!/ (years?|yrs?)/.test(keys)) continue;
    if (OF_TRAINING.test(sentence.after(measure))) sentence.ignore(measure);
    const span = sentence.withTail(measure, OF_EXPERIENCE);
    if (span.end === measure.end && !keys.includes('exp')) continue;
    const { comparison, first, second } = measure;
    const isCeiling = comparison === 'atMost' || comparison === 'below';
    const fewest = isCeiling ? 0 : Math.min(Number(first), Number(second ?? first));
    const ceiling = Number(first) - (comparison === 'below' ? 1 : 0);
    const most = second ? Math.max(Number(first), Number(second)) : isCeiling ? ceiling : Infinity;
    const levels = EXPERIENCE_LEVELS.slice(levelAfter(fewest), levelAfter(most) + 1);
    if (levels.length === EXPERIENCE_LEVELS.length) sentence.ignore(span);
    else sentence.read(sentence.withCue(span, WITH));
    params.exp ??= levels.length < EXPERIENCE_LEVELS.length ? levels.join() : undefined;
  }
}

export function readLevel({ sentence, params }: Draft) {
  const stated = chooseAmong(sentence, EXPERIENCE_LEVELS, LEVEL_PHRASES);
  params.exp ??= stated;
}
