import { Readable } from 'node:stream';
import type { ExportQuery, PipelineRow } from '@callboard/contract';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { Core } from '../core';
import { listPipelineIds } from '../dashboard/pipeline';
import { readRows } from '../dashboard/pipeline-rows';
import { checkTimeZone } from '../http/time-zone';
import type { Viewer } from '../records';
import { listCategories } from '../reference/categories';
import { languageName } from '../reference/languages';
import { NO_PROFILE } from './wording';

/** Few enough that other requests get their turn. */
const BATCH = 100;

/** Such as "007" or "3/4", which a spreadsheet would turn into a number or a date. */
const LIKE_A_NUMBER = /^[(.]?\d[\d\s.,:/%)e+-]*$/i;

type Cell = string | number | Date | null | undefined;
type Columns = Record<string, (row: PipelineRow) => Cell>;

const columnsFor = (zone: string, categories: Map<string, string>): Columns => ({
  Name: ({ artist }) => artist?.stageName ?? NO_PROFILE,
  Project: (row) => row.projectTitle,
  Role: (row) => row.callTitle,
  Stage: (row) => row.stage,
  Rating: (row) => row.rating,
  Backup: (row) => (row.backup ? 'yes' : null),
  Note: (row) => row.note,
  Votes: (row) => row.votes.map(({ reviewer, vote }) => `${reviewer}: ${vote}`).join(', '),
  [`Slot (${zone})`]: ({ slotStart }) => slotStart && new Date(slotStart),
  [`In stage since (${zone})`]: (row) => new Date(row.since),
  Age: ({ artist }) => artist?.age,
  Gender: ({ artist }) => artist?.gender,
  'Height (cm)': ({ artist }) => artist?.heightCm,
  City: ({ artist }) => artist?.city,
  'Distance (km)': ({ artist }) => artist?.distanceKm,
  Categories: ({ artist }) => artist?.categories.map((id) => categories.get(id) ?? id).join(', '),
  Experience: ({ artist }) => artist?.experience,
  Languages: ({ artist }) => artist?.languages.map(languageName).join(', '),
  Skills: ({ artist }) => artist?.skills.join(', '),
  Misses: (row) => row.misses.join(', '),
  'Cover note': (row) => row.coverNote,
  'Artist ID': (row) => row.artistId,
});

const toCsv = (lines: Cell[][], zone: string, bom = false) =>
  stringify(lines, {
    bom,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    cast: {
      string: (text) => (LIKE_A_NUMBER.test(text) ? `'${text}` : text),
      date: (date) => DateTime.fromJSDate(date, { zone }).toFormat('yyyy-MM-dd HH:mm'),
    },
  });

/** The list is fixed first, so that a change during the download repeats or skips nobody. */
export async function pipelineCsv(core: Core, viewer: Viewer, query: ExportQuery) {
  const { timeZone } = query;
  checkTimeZone(timeZone);
  const ids = await listPipelineIds(core, viewer.recruiterId, query);
  const categories = await listCategories(core.db);
  const columns = columnsFor(timeZone, new Map(categories.map(({ id, name }) => [id, name])));
  const cellsOf = (row: PipelineRow) => Object.values(columns).map((cell) => cell(row));

  async function* lines() {
    // Without the byte order mark, Excel does not read UTF-8.
    yield toCsv([Object.keys(columns)], timeZone, true);
    for (let from = 0; from < ids.length; from += BATCH) {
      const batch = sql`${sql.param(ids.slice(from, from + BATCH))}::text[]`;
      yield toCsv((await readRows(core, viewer, batch)).map(cellsOf), timeZone);
    }
  }
  return Readable.from(lines(), { objectMode: false });
}
