import { EXPERIENCE_LEVELS, GENDERS, text, wholeNumber } from '@callboard/contract';
import * as z from 'zod';
import { languageCode } from '../reference/languages';
import { parseInstant } from './parse-instant';

const DECIMAL = /^\s*[+-]?\d+(\.\d+)?(e[+-]?\d+)?\s*$/i;

/** Exports from spreadsheets and databases often quote their numbers, and leave blanks for none. */
function asNumber(value: unknown) {
  if (typeof value !== 'string') return value;
  if (value.trim() === '') return null;
  return DECIMAL.test(value) ? Number(value) : value;
}

function asRounded(value: unknown) {
  const number = asNumber(value);
  return typeof number === 'number' ? Math.round(number) : number;
}

const asText = (value: unknown) => (Number.isSafeInteger(value) ? String(value) : value);

const blankAsNull = (value: unknown) => (typeof value === 'string' ? value.trim() || null : value);

const asWord = (value: unknown) =>
  typeof value === 'string'
    ? value
        .trim()
        .toLowerCase()
        .replace(/[\s-]+/g, '_')
    : value;

function asFlag(value: unknown) {
  const word = asWord(value);
  return word === 'true' || word === 'false' ? word === 'true' : value;
}

/** Text on one line: tabs, line breaks and no-break spaces become plain spaces. */
const oneLine = (min: number, max: number) =>
  text(min, max).overwrite((line) => line.replace(/\s{2,}|[^\S ]/g, ' '));
const words = (min: number, max: number) => z.preprocess(asText, oneLine(min, max));
const optionalWords = (max: number) =>
  z.preprocess((value) => asText(value ?? ''), oneLine(0, max)).default('');

const oneOf = <const Values extends readonly string[]>(values: Values) =>
  z.preprocess(asWord, z.enum(values, `Use one of: ${values.join(', ')}.`));

const listOf = <Item extends z.ZodType>(item: Item, max: number) =>
  z.array(item, 'Give a list, in square brackets.').max(max, `List at most ${max}.`);

/** Absent keeps the stored list; null empties it. */
const optionalList = <List extends z.ZodType>(list: List) =>
  z.preprocess((value) => value ?? [], list).optional();

const distinct = (items: string[]) => [...new Set(items)].filter((item) => item !== '');

function degrees(name: string, limit: number) {
  const message = `Enter a ${name} from -${limit} to ${limit}.`;
  return z.preprocess(asNumber, z.number(message).min(-limit, message).max(limit, message));
}

/** Text that `read` turns into its stored form, or refuses by returning nothing. */
const readAs = (read: (text: string) => string | undefined, problem: string) =>
  z
    .string(problem)
    .max(100, problem)
    .transform((given, context) => {
      const value = read(given);
      if (value === undefined) context.addIssue(`"${given}" was not understood. ${problem}`);
      return value ?? z.NEVER;
    });

const language = readAs(
  (given) => (given.trim() === '' ? '' : languageCode(given)),
  "Use a language's ISO 639 code or its English name.",
);
const lastActive = readAs(parseInstant, 'Write a date like 2027-03-10 or 2027-03-10T14:30:00Z.');

const mediaPath = text(1, 1000);
const optionalPath = z.preprocess(blankAsNull, mediaPath.nullable());
const record = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.object(shape, `Give an object with ${Object.keys(shape).join(', ')}.`);

const photo = record({ path: mediaPath, caption: optionalWords(500) });
const reel = record({
  path: mediaPath,
  durationSec: z.preprocess(asRounded, wholeNumber(0, 86_400)),
  thumbPath: optionalPath.default(null),
});
const credit = record({
  title: words(1, 300),
  role: optionalWords(300),
  year: z.preprocess(asNumber, wholeNumber(1900, 2100)),
});

/** An artist as the artist app and the import spell one. Any other field is dropped. */
export const artistInput = z.object(
  {
    // No URL can name these two.
    id: z.preprocess(asText, text(1, 128).regex(/^(?!\.\.?$)/, 'An id cannot be only dots.')),
    stageName: words(1, 200),
    categories: listOf(text(1, 128), 50).min(1, 'List at least one category.'),
    gender: oneOf(GENDERS),
    birthYear: z.preprocess(asNumber, wholeNumber(1900, 2100)),
    heightCm: z.preprocess(asRounded, wholeNumber(30, 280).nullable()).optional(),
    languages: optionalList(listOf(language, 50).overwrite(distinct)),
    skills: optionalList(listOf(words(0, 200), 100).overwrite(distinct)),
    experience: oneOf(EXPERIENCE_LEVELS),
    city: oneLine(1, 200),
    geo: record({ lat: degrees('latitude', 90), lng: degrees('longitude', 180) }),
    photoPath: optionalPath.optional(),
    portfolio: optionalList(listOf(photo, 100)),
    reels: optionalList(listOf(reel, 50)),
    credits: optionalList(listOf(credit, 500)),
    lastActiveAt: z.preprocess((value) => blankAsNull(value) ?? undefined, lastActive.optional()),
    visible: z.preprocess(asFlag, z.boolean('Say true or false.')),
  },
  'Give one artist, as a JSON object.',
);
export type ArtistInput = z.output<typeof artistInput>;

const compile = () => z.compile(artistInput, { strict: true });
let compiled: ReturnType<typeof compile> | undefined;
/** The same rules, made quicker for an import's many artists. */
export const compiledArtistInput = () => (compiled ??= compile());
