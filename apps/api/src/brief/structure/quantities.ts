import { phrase, type Sentence } from '../text/sentence';
import { CURRENCY, MONTH } from '../text/words';

const NUMBER = String.raw`\d[\w.:]*`;
const NUMBERS = String.raw`${NUMBER}(?: k)?(?: (?:-|to|and|or|/) (?:\$ )?${NUMBER}){0,3}`;
const COUNTED =
  `${CURRENCY}|%|/ -|seconds?|secs?|minutes?|mins|hours?|hrs?|days?|nights?|weeks?|weekends?|am|pm|k|lakhs?|lpa|million|` +
  'months?(?! old)|followers|subscribers|kgs?|lbs|stone|episodes?|songs?|pages?|lines|bars|words|mm|fps|' +
  'openings|positions|roles|looks(?! \\d)|outfits|changes|people|pax|nos|per|pd|an? (?:day|week|hour|month|show)|/ (?:day|hr|hour|week|month)';
const MEASURED =
  'budget|pay|pays|fee|rate|salary|sizes?|waist|chest|bust|hips?|collar|inseam|shoes?|suit|dress|weight|uk|eu|' +
  'season|episodes?|eps?|act|scenes?|room|pages?|top|grades?|class|std|level|phase|sector|round|week|day|no|' +
  '(?:mon|tues|wednes|thurs|fri|satur|sun)days?';

/** Pay, dates, sizes and stock phrases, whose numbers and words would pass for ages and skills. */
const QUANTITIES = [
  String.raw`(?<!ft |age )\d\d? min(?! \d)|\d+ x \d+(?: (?:mins?|secs?|s))?|\d+ (?<mark>[-/]) \d+ \k<mark> \d+|\d+ / \d+ (?:-|to) \d+ / \d+|[a-g]#? \d (?:-|to) [a-g][#b]? \d`,
  String.raw`(?:${CURRENCY}|${MEASURED}) (?:of |is |: |- )?(?:\$ |uk |us |eu )?${NUMBERS}(?: \+)?(?! (?:(?:-|to|\+) \d* ?)?(?:years?|yrs?|ft|cms?|yo))`,
  String.raw`${NUMBERS}(?: \+)? (?:${COUNTED}|min (?!\d|age|height)[^ ,]+)`,
  String.raw`${NUMBERS} (?:of )?(?:${MONTH})|(?:${MONTH}) ${NUMBERS}(?! (?:years?|yrs?))`,
  String.raw`(?:for|last|past|next|after|within|in|since|spent|nearly|almost|usage|rights|term) (?:the (?:last|past) |over |about )?\d+(?: (?:-|to) \d+)? (?:years?|yrs?)(?! (?:olds?|of age|age))`,
  'travel(?:l?ing)?(?! (?:and \\w+ |or \\w+ |/ \\w+ )?(?:content|creators?|vlog\\w*|blog\\w*|influencers?|photograph\\w*|niche|writ\\w*))',
  '(?:casting|art|creative|artistic|assistant|associate|managing|technical|musical|festival) (?:directors?|team)|' +
    'role models?|model release|self tapes?|in person|nail polish|(?:strong|foul|body|bad|explicit) language|' +
    'host (?:family|city|venue)|(?:camera|dance|sound|stunt) (?:team|department|crew)|a 1 man \\w+',
].map(phrase);

export function hideQuantities(sentence: Sentence) {
  for (const quantity of QUANTITIES)
    for (const span of sentence.find(quantity)) sentence.take(span);
}
