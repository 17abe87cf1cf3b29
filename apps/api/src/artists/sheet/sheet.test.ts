import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { artists } from '../../db/schema';
import { packageFile } from '../../paths';
import { apiForFile } from '../../testing/api-for-file';
import { aJpeg, sampleFile, statusOf } from '../../testing/media-files';
import { importArtists } from '../import-file';

const api = await apiForFile();
const { dataDir } = api.context.settings;
const EXAMPLE = packageFile('examples/roster.csv');

const ROW = {
  ID: 'a',
  'Stage Name': 'Søren D’Souza',
  CATEGORIES: 'Actor, Dancer',
  Gender: 'F',
  'Birth year': '1998',
  Height: `5'7"`,
  Languages: 'Hindi; English',
  Experience: 'Pro',
  City: 'Bombay',
  Visible: 'Yes',
};
const STORED = {
  id: 'a',
  stageName: 'Søren D’Souza',
  categories: ['actor', 'dancer'],
  gender: 'female',
  birthYear: 1998,
  heightCm: 170,
  languages: ['hi', 'en'],
  experience: 'pro',
  city: 'Mumbai',
  lat: expect.closeTo(19.07, 1),
  lng: expect.closeTo(72.88, 1),
  visible: true,
};

const csv = (rows: object[], options = {}) =>
  stringify(
    rows.map((row) => ({ ...ROW, ...row })),
    { header: true, ...options },
  );
const stored = () => api.db.select().from(artists).orderBy(artists.id);

async function run(content: string | Buffer, name = 'roster.csv') {
  await writeFile(path.join(dataDir, name), content);
  return importArtists(api.context, path.join(dataDir, name), () => {});
}

beforeEach(() => api.db.delete(artists).then(() => {}));

test('the example sheet imports', async () => {
  const outcome = await run(await readFile(EXAMPLE));
  expect(outcome).toEqual({ count: 6, repeats: 0, ignoredColumns: [] });
  expect((await stored())[1]).toMatchObject({
    stageName: 'Kabir Sethi',
    skills: ['Horse riding', 'Boxing'],
    credits: [
      { title: 'The Night Ferry', role: 'Lead', year: 2024 },
      { title: 'Salt', role: '', year: 2022 },
    ],
  });
});

test.each([
  ['semicolons and CRLF', csv([{}], { delimiter: ';', record_delimiter: 'windows', bom: true })],
  ['bars', csv([{}], { delimiter: '|' })],
  ['a title and empty rows', `Roster, spring, 2027\n\n${csv([{}], { delimiter: ';' })}\n;;;\n`],
  ["Excel's separator line", `sep=\t\r${csv([{}], { delimiter: '\t', record_delimiter: 'mac' })}`],
  ["Excel's Unicode text", Buffer.from(`\uFEFF${csv([{}], { delimiter: '\t' })}`, 'utf16le')],
  ['a repeated header', csv([{}]) + csv([{}])],
])('a sheet with %s', async (_, content) => {
  await run(content, 'roster.txt');
  expect(await stored()).toMatchObject([STORED]);
});

test.each([
  ...['170', '170 cm', '1,70', '1.7m', '5’7”', "5' 7''", '5 ft 7 in', '67"'].map((Height) => [
    { Height },
    { heightCm: 170 },
  ]),
  [{ CATEGORIES: 'Actress/Make-up artist' }, { categories: ['actor', 'makeup-artist'] }],
  [{ Languages: 'Tamil, Urdu and Cantonese' }, { languages: ['ta', 'ur', 'yue'] }],
  [{ Languages: 'NA' }, { languages: [] }],
  [{ Skills: 'R&B\nDance (Kathak, Odissi), ' }, { skills: ['R&B', 'Dance (Kathak, Odissi)'] }],
  [
    { Gender: 'Non-binary', Visible: 'FALSE' },
    { gender: 'non_binary', visible: false },
  ],
  [
    { Experience: 'Newcomer', ID: '007' },
    { experience: 'new', id: '007' },
  ],
  [{ 'Birth year': '01/02/1998' }, { birthYear: 1998 }],
  [{ City: 'London' }, { lat: expect.closeTo(51.5, 1) }],
  [{ City: 'Hyderabad, India' }, { city: 'Hyderabad', lat: expect.closeTo(17.4, 1) }],
  [{ City: 'Hyderabad', Country: 'Pakistan' }, { lat: expect.closeTo(25.4, 1) }],
  [
    { City: 'Our village', Lat: '18,5', Long: '-73.25' },
    { city: 'Our village', lat: 18.5, lng: -73.25 },
  ],
])('%j is read as %j', async (cells, fields) => {
  await run(csv([cells]));
  expect(await stored()).toMatchObject([fields]);
});

test('a date like 01/02/2026 is read only where its column shows the order', async () => {
  const withDates = (other: string) =>
    run(csv([{ 'Last active': '01/02/2026' }, { ID: 'b', 'Last active': other }]));
  await expect(withDates('03/04/2026')).rejects.toThrow(/^Row 2, column K \(Last active\)/);
  await withDates('14/03/2026 9:30');
  expect((await stored())[0].lastActiveAt).toBe('2026-02-01T00:00:00.000Z');
  await withDates('3/14/2026');
  expect((await stored())[0].lastActiveAt).toBe('2026-01-02T00:00:00.000Z');
});

test('a blank cell keeps what is stored, "none" clears it, and other columns are named', async () => {
  await run(csv([{}]));
  const outcome = await run(csv([{ Height: ' ', Languages: 'none', Phone: '1', Name: 'S. Dahl' }]));
  expect(outcome.ignoredColumns).toEqual(['Phone', 'Name']);
  expect(await stored()).toMatchObject([{ ...STORED, languages: [] }]);
});

test("photos and reels lie beside the sheet, and a reel's length is measured", async () => {
  await writeFile(path.join(dataDir, 'a.jpg'), await aJpeg());
  await writeFile(path.join(dataDir, 'a.mov'), await sampleFile('iphone.mov'));
  await run(csv([{ Photo: 'a.jpg', Reel: 'a.mov' }]));
  const { photoUrl, reels } = (await (await api.signUp()).get('/artists/a')).body;
  expect(reels).toMatchObject([{ durationSec: 2 }]);
  expect(await Promise.all([photoUrl, reels[0].url].map(statusOf))).toEqual([200, 200]);
});

describe('nothing is guessed or half-imported', () => {
  test.each([
    [{ Height: '5.7' }, `column F (Height), "5.7": Write a height like 170 cm or 5'7".`],
    [{ Height: '67' }, 'column F (Height), "67"'],
    [{ Height: `5'13"` }, 'column F (Height)'],
    [{ City: 'Hyderabad' }, '"Hyderabad, Telangana, India" or "Hyderabad, Sindh, Pakistan"'],
    [{ City: 'Mumbay East' }, 'column I (City): No city is known as "Mumbay East"'],
    [{ City: 'Mumbai / Pune' }, 'column I (City)'],
    [{ Visible: '' }, 'column J (Visible): Fill this in.'],
    [{ Visible: 'maybe' }, 'column J (Visible), "maybe": Write Yes or No.'],
    [{ 'Birth year': '98' }, 'column E (Birth year), "98"'],
    [{ 'Birth year': '2099' }, 'column E (Birth year): This year is in the future.'],
    [{ CATEGORIES: 'Actor, Plumber' }, 'column C (CATEGORIES): "Plumber" is not one of'],
    [{ Languages: 'Hindi, Elvish' }, 'column G (Languages), "Hindi, Elvish": "Elvish" was not'],
    [{ ID: '1.23457E+15' }, 'column A (ID), "1.23457E+15": The spreadsheet changed this id.'],
    [{ ID: 'a', 'Stage Name': 'Asha' }, 'column A (ID), "a": Row 3 gives this id to Søren'],
    [{ 'Stage Name': '#REF!' }, 'column B (Stage Name), "#REF!": This is a formula\'s error.'],
    [
      { Photo: 'https://photos.example/a.jpg' },
      'column K (Photo), "https://photos.example/a.jpg": Links',
    ],
  ])('%j is named by row and column', async (cells, message) => {
    const sheet = `Roster\n${csv([{ Photo: '' }, { ID: 'b', ...cells }])}`;
    const error = await run(sheet).catch((refusal) => refusal);
    expect(error.message).toMatch(/^Row 4, column .* Nothing was imported\.$/);
    expect(error.message).toContain(message);
    expect(await stored()).toEqual([]);
  });

  test.each([
    [
      csv([{ Gender: 'x', Height: '6' }, { Experience: '' }]),
      /^Row 2, .*\nRow 2, .*\nRow 3, column H/,
    ],
    [csv(Array(30).fill({ Gender: 'x' })), /Row 21, [^\n]*\nThere are more/],
    [csv([{}]).replace('Visible', 'Shown'), /^Row 1: These columns are missing: Visible\./],
    [csv([{ Sex: 'M' }]), /^Row 1: Both column D \(Gender\) and column K \(Sex\)/],
    [csv([{}]).replace('"Actor, Dancer"', 'Actor, Dancer'), /^Row 2, column K: This lies past/],
    [`${csv([{}])}b,"Asha,Actor\n`, /^Row 3: A cell's quotation marks/],
    [Buffer.from(csv([{}]), 'latin1'), /^Row 2, column B .* not UTF-8 text/],
    [csv([{}], { header: false }), /^No row names the columns/],
    [Object.keys(ROW).join(), /holds no artists/],
    [Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'), /Save it as XLSX/],
  ])('sheet %# is refused with its cause', async (content, message) => {
    await expect(run(content)).rejects.toThrow(message);
    expect(await stored()).toEqual([]);
  });
});

describe('a workbook', () => {
  const workbook = (...sheets: object[][]) =>
    writeWorkbook(
      [
        { sheet: 'Notes', data: [['Ask Priya before changing this']] },
        ...sheets.map((rows, place) => ({
          sheet: `Roster ${place + 1}`,
          data: [
            [],
            [null, 'Spring roster'],
            [null, ...Object.keys({ ...ROW, ...rows[0] })],
            [],
            ...rows.map((row) => [null, ...Object.values({ ...ROW, ...row })]),
          ],
        })),
      ],
      { dateFormat: 'dd/mm/yyyy' },
    ).toBuffer();

  test('is read from the sheet that lists artists, with typed cells', async () => {
    const lastActiveAt = new Date('2026-02-01T00:00:00Z');
    const typed = { ID: 7, 'Birth year': 1998, Height: 170.2, Visible: true };
    await run(
      await workbook([{ ...typed, 'Last active': { value: lastActiveAt, format: 'dd/mm/yyyy' } }]),
      'roster.xlsx',
    );
    expect(await stored()).toMatchObject([
      { ...STORED, id: '7', lastActiveAt: lastActiveAt.toJSON() },
    ]);
  });

  test('is refused by its own row and column, or for having two rosters, or cut short', async () => {
    const refusal = async (content: Buffer) => run(content, 'roster.xlsx').catch(String);
    expect(await refusal(await workbook([{}, { Height: 5.1 }]))).toContain(
      'Row 6, column G (Height)',
    );
    expect(await refusal(await workbook([{}], [{}]))).toContain('"Roster 1", "Roster 2"');
    expect(await refusal((await workbook([{}])).subarray(0, 1500))).toContain('damaged');
    expect(await stored()).toEqual([]);
  });
});
