import { languageCode } from '../../reference/languages';
import { nameKey } from '../../reference/name-key';

/** A cell that is wrong, or could mean two things. */
export class CellProblem extends Error {}

/** Reads a word by a table of each value's spellings. Any other is left for validation to judge. */
function wordReader(spellings: Record<string, string>) {
  const values = new Map(
    Object.entries(spellings).flatMap(([value, words]) =>
      [value, ...words.split(' ')].map((word) => [word, value] as const),
    ),
  );
  return (text: string) => values.get(nameKey(text).replaceAll(' ', '')) ?? text;
}

export const readGender = wordReader({
  female: 'f woman',
  male: 'm man',
  non_binary: 'nb nonbinary',
  undisclosed: 'prefernottosay notdisclosed',
});

export const readLevel = wordReader({
  new: 'newcomer beginner fresher',
  mid: 'midlevel intermediate',
  pro: 'professional',
});

const readFlag = wordReader({ true: 'yes y 1', false: 'no n 0' });
export function readVisible(text: string) {
  const flag = readFlag(text.replace(/^([01])[.,]0+$/, '$1'));
  if (flag !== 'true' && flag !== 'false') throw new CellProblem('Write Yes or No.');
  return flag;
}

export function readId(text: string) {
  if (/^\d([.,]\d+)?e\+\d+$|^\d{4}-\d\d-\d\dT[\d:.]+Z$/i.test(text)) {
    throw new CellProblem(
      'The spreadsheet changed this id. Format the column as text and retype it.',
    );
  }
  return text;
}

/** A separator inside brackets, as in "Dance (Kathak, Odissi)", belongs to the item. */
const ITEM = /(?:\([^()]*\)|[^,;|\n•、，])+/g;

export const readList = (text: string) =>
  (text.replace(/^\[(.*)\]$/s, '$1').match(ITEM) ?? [])
    .map((item) => item.trim().replace(/^(["'])(.*)\1$/, '$2'))
    .filter((item) => item !== '');

/** Names, unlike skills, may also be joined as in "Actor/Model" and "Hindi and English". */
const splitNames = (item: string) =>
  item.split(/\s*[/&+]\s*|(?:^|\s+)and\s+/i).filter((name) => name !== '');

export const readCategories = (text: string) =>
  readList(text)
    .flatMap(splitNames)
    .map((name) => name.replace(/^actress$/i, 'actor'));

export const readLanguages = (text: string) =>
  readList(text).flatMap((item) => (languageCode(item) ? item : splitNames(item)));

export const readDecimal = (text: string) =>
  text.normalize('NFKC').replace(',', '.').replace('−', '-');

/** A year, or a date in any order, of which only the year matters. */
export function readBirthYear(text: string) {
  const plain = text.replace(/^([12])[,.\s'’](\d{3})([.,]0+)?$/, '$1$2');
  const years = plain.match(/(?<!\d)(19|20)\d\d(?!\d)/g) ?? [];
  const isDate = /^\d{4}([.,]0+)?$|\d+[-/.]\d+[-/.]\d+|[a-z]{3}/i.test(plain);
  if (years.length !== 1 || !isDate) throw new CellProblem('Give the year in four digits.');
  // A bare year in a cell that is formatted as a date counts days from 1900.
  if (plain.startsWith('1905-')) throw new CellProblem('Format this cell as a number.');
  return years[0];
}

const CM_PER_INCH = 2.54;
const FEET_AND_INCHES =
  /^([1-8]) ?(?:'|ft\.?|feet|foot) ?-? ?(?:((?:1[01]|0?\d)(?:\.\d+)?) ?(?:"|''|in\.?|inch(?:es)?)?)?$/;
const ONE_UNIT = /^(\d+(?:\.\d+)?) ?(?:(cms?)|(m)|("|in|inch|inches))?\.?$/;

/** In centimetres. A bare 5.7 may be feet and inches or decimal feet, and a bare 67 a toddler. */
export function readHeight(text: string, heading: string) {
  const straight = text.replace(/[’‘′´`]/g, "'").replace(/[”“″]/g, '"');
  const plain = readDecimal(straight.toLowerCase()).replace(/\s+/g, ' ');
  const [, feet, inches = 0] = FEET_AND_INCHES.exec(plain) ?? [];
  if (feet) return (Number(feet) * 12 + Number(inches)) * CM_PER_INCH;
  const [, digits, inCm, inMetres, inInches] = ONE_UNIT.exec(plain) ?? [];
  const number = Number(digits);
  const isBare = !inCm && !inMetres && !inInches;
  if (inInches || (isBare && /\((in|inch|inches)\)/i.test(heading))) {
    if (number > 12) return number * CM_PER_INCH;
  } else if (inMetres || (isBare && number >= 1 && number < 2.5)) {
    return number * 100;
  } else if (inCm || number >= 90 || (number > 12 && /cm/i.test(heading))) {
    return number;
  }
  throw new CellProblem(`Write a height like 170 cm or 5'7".`);
}

const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})/;

/** Reads 01/02/2026 only where its column settles the order, as a 14/03/2026 in it would. */
export function dateReader(column: string[]) {
  const dates = column.map((text) => YEAR_LAST.exec(text.trim()));
  const [isDayFirst, isMonthFirst] = [1, 2].map((part) =>
    dates.some((date) => Number(date?.[part]) > 12),
  );
  return (text: string) =>
    isDayFirst === isMonthFirst
      ? text
      : text.replace(YEAR_LAST, isDayFirst ? '$3/$2/$1' : '$3/$1/$2');
}

const CREDIT = /^(.+?)\s*\((?:([^()]*),\s*)?(\d{4})\)$/;

export const readCredits = (text: string) =>
  text
    .split(/[;|\n]|(?<=\d{4}\)),/)
    .filter((item) => item.trim() !== '')
    .map((item) => {
      const [, title, role, year] = CREDIT.exec(item.trim()) ?? [];
      if (!title) throw new CellProblem('Write each credit like Monsoon Local (Soloist, 2025).');
      return { title, role, year };
    });
