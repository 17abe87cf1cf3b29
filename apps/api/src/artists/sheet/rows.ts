import { findUnstorableText, UNSTORABLE_TEXT } from '../../http/storable-text';
import { compiledArtistInput } from '../input';
import * as cells from './cells';
import type { ColumnName, Columns } from './columns';
import { cityFinder } from './place';

const NONE = /^([-–—]+|none|nil|null|n\/?a)$/i;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|#+)$/;
/** Far more than any field holds. It keeps the patterns that read a cell quick. */
const MAX_CELL_LENGTH = 32_767;

type Reader = (text: string, heading: string) => unknown;

const asWritten = (text: string) => text;
const orNone =
  (read: Reader): Reader =>
  (text, heading) =>
    NONE.test(text) ? null : read(text, heading);

/** Each column's cell as the profile's JSON would spell it. */
const READERS: Record<Exclude<ColumnName, 'lastActiveAt'>, Reader> = {
  id: cells.readId,
  stageName: asWritten,
  plainName: asWritten,
  categories: cells.readCategories,
  gender: cells.readGender,
  birthYear: cells.readBirthYear,
  birthDate: cells.readBirthYear,
  heightCm: orNone(cells.readHeight),
  languages: orNone(cells.readLanguages),
  skills: orNone(cells.readList),
  experience: cells.readLevel,
  city: asWritten,
  region: orNone(asWritten),
  country: orNone(asWritten),
  lat: orNone(cells.readDecimal),
  lng: orNone(cells.readDecimal),
  photoPath: orNone(asWritten),
  portfolio: orNone((text) => cells.readList(text).map((path) => ({ path }))),
  reels: orNone((text) => cells.readList(text).map((path) => ({ path, durationSec: 0 }))),
  credits: orNone(cells.readCredits),
  visible: cells.readVisible,
};

const STAND_INS: Record<string, ColumnName | undefined> = {
  stageName: 'plainName',
  birthYear: 'birthDate',
  geo: 'city',
};

/** The column that holds a profile's field, such as `skills.2` or `geo.lat`. */
export function columnOf(columns: Columns, field: string) {
  const [name] = field.replace(/^geo\./, '').split('.');
  return columns[name as ColumnName] ?? columns[STAND_INS[name] ?? 'id'];
}

function checked(text: string) {
  if (text.length > MAX_CELL_LENGTH) throw new cells.CellProblem('This cell is too long.');
  if (text.includes('\uFFFD')) {
    throw new cells.CellProblem('This is not UTF-8 text. Save the sheet as XLSX or "CSV UTF-8".');
  }
  if (FORMULA_ERROR.test(text)) throw new cells.CellProblem("This is a formula's error.");
  if (findUnstorableText(text) !== undefined) throw new cells.CellProblem(UNSTORABLE_TEXT);
  return text;
}

/** Reads a row into a valid profile, or tells `report` of each field that is wrong. */
export function rowReader(columns: Columns, rows: string[][]) {
  const { lastActiveAt } = columns;
  const dates = lastActiveAt ? rows.map((row) => row.at(lastActiveAt.index) ?? '') : [];
  const readers = { ...READERS, lastActiveAt: orNone(cells.dateReader(dates)) };
  const findCity = cityFinder();
  const present = Object.entries(columns).flatMap(([name, column]) =>
    column ? { name: name as ColumnName, ...column } : [],
  );

  return (row: string[], report: (field: string, message: string) => void) => {
    const given: Record<string, unknown> = {};
    let isSound = true;
    function attempt(field: string, read: () => void) {
      try {
        read();
      } catch (error) {
        if (!(error instanceof cells.CellProblem)) throw error;
        report(field, error.message);
        isSound = false;
      }
    }

    for (const { name, index, heading } of present) {
      const text = row.at(index)?.trim();
      if (text) attempt(name, () => (given[name] = readers[name](checked(text), heading)));
    }
    given.stageName ??= given.plainName;
    given.birthYear ??= given.birthDate;
    if (given.lat || given.lng) {
      given.geo = { lat: given.lat, lng: given.lng };
    } else if (given.city) {
      attempt('city', () => {
        const city = findCity([given.city, given.region, given.country].filter(Boolean).join(', '));
        [given.city, given.geo] = [city.name, city.geo];
      });
    }

    const parsed = compiledArtistInput().safeParse(given);
    for (const { path, message } of parsed.error?.issues ?? []) report(path.join('.'), message);
    return isSound ? parsed.data : undefined;
  };
}
