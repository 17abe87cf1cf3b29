import { nameKey } from '../../reference/name-key';

/** How far down a title and notes may push the header. */
export const HEADER_ROWS = 50;
/** Fewer could be a title or a key. */
const MIN_KNOWN_HEADINGS = 3;

/** Each column's headings. The first is the one that messages suggest. */
const HEADINGS = {
  id: ['ID', 'Artist ID', 'Talent ID'],
  stageName: ['Stage name', 'Screen name', 'Professional name'],
  plainName: ['Name', 'Artist name', 'Talent name', 'Full name'],
  categories: ['Categories', 'Category'],
  gender: ['Gender', 'Sex'],
  birthYear: ['Birth year', 'Year of birth', 'YOB', 'Born'],
  birthDate: ['Date of birth', 'Birth date', 'DOB'],
  heightCm: [
    'Height',
    'Height cm',
    'Height in cm',
    'Height cms',
    'Height m',
    'Height ft',
    'Height ft in',
  ],
  languages: ['Languages', 'Language', 'Languages spoken', 'Languages known'],
  skills: ['Skills', 'Skill', 'Special skills'],
  experience: ['Experience', 'Experience level', 'Level'],
  city: ['City', 'Location', 'Based in', 'Current city'],
  region: ['State', 'Region', 'Province'],
  country: ['Country'],
  lat: ['Latitude', 'Lat', 'geo.lat'],
  lng: ['Longitude', 'Lng', 'Lon', 'Long', 'geo.lng'],
  photoPath: ['Photo', 'Photo path', 'Headshot'],
  portfolio: ['Portfolio', 'Photos'],
  reels: ['Reels', 'Reel', 'Showreel', 'Demo reel'],
  credits: ['Credits'],
  lastActiveAt: ['Last active', 'Last active at'],
  visible: ['Visible', 'Is visible'],
};
export type ColumnName = keyof typeof HEADINGS;

/** Each needs one of its columns. The first is read, and the others only in its absence. */
const REQUIRED: ColumnName[][] = [
  ['id'],
  ['stageName', 'plainName'],
  ['categories'],
  ['gender'],
  ['birthYear', 'birthDate'],
  ['experience'],
  ['city'],
  ['visible'],
];

const keyOf = (heading: string) => nameKey(heading).replaceAll(' ', '');

const NAMES = new Map(
  Object.entries(HEADINGS).flatMap(([name, headings]) =>
    headings.map((heading) => [keyOf(heading), name as ColumnName] as const),
  ),
);

/** A heading may end in a hint, as in "Visible (Y/N)". */
function nameOf(heading: string) {
  if (heading.length > 100) return undefined;
  return NAMES.get(keyOf(heading)) ?? NAMES.get(keyOf(heading.replace(/\(.*\)\W*$/s, '')));
}

/** The row near the top with the most known headings. */
export function findHeader(rows: string[][]) {
  const counts = rows
    .slice(0, HEADER_ROWS)
    .map((row) => new Set(row.flatMap((cell) => nameOf(cell) ?? [])).size);
  const known = Math.max(...counts);
  return known >= MIN_KNOWN_HEADINGS ? { index: counts.indexOf(known), known } : undefined;
}

export const lettersOf = (index: number): string =>
  (index >= 26 ? lettersOf(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

export interface Column {
  index: number;
  heading: string;
}
export type Columns = Partial<Record<ColumnName, Column>>;

export const labelOf = ({ index, heading }: Column) => `column ${lettersOf(index)} (${heading})`;

const namesOf = (names: ColumnName[]) => names.map((name) => HEADINGS[name][0]).join(', ');
export const REQUIRED_HEADINGS = namesOf(REQUIRED.map(([name]) => name));

export function readHeader(row: string[]) {
  const columns: Columns = {};
  const problems: string[] = [];
  const all = row.map((cell, index) => ({ index, heading: cell.trim().replace(/\s+/g, ' ') }));
  for (const column of all) {
    const name = nameOf(column.heading);
    if (!name) continue;
    const earlier = columns[name];
    if (earlier) problems.push(`Both ${labelOf(earlier)} and ${labelOf(column)} give one field.`);
    columns[name] = column;
  }
  const missing: ColumnName[] = [];
  for (const choices of REQUIRED) {
    const present = choices.filter((name) => columns[name]);
    if (present.length === 0) missing.push(choices[0]);
    for (const spare of present.slice(1)) columns[spare] = undefined;
  }
  if (!columns.lat !== !columns.lng) missing.push(columns.lat ? 'lng' : 'lat');
  if (missing.length > 0) problems.push(`These columns are missing: ${namesOf(missing)}.`);
  const read = new Set(Object.values(columns));
  const ignored = all.filter((column) => column.heading && !read.has(column));
  return { columns, problems, ignored: ignored.map(({ heading }) => heading) };
}
