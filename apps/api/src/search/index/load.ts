import { setImmediate as breathe } from 'node:timers/promises';
import { coarsePoint } from '@callboard/contract';
import { sql, type SQL } from 'drizzle-orm';
import type { Core } from '../../core';
import { queryRows } from '../../db/database';
import { pacer } from '../../pacing';
import type { CreditLexicon } from './dictionary';
import { CodeLists } from './lists';
import { ArtistTable, type ArtistRow } from './table';

export type Source = Pick<Core, 'db' | 'settings'>;

/** About 3,000 artists: few enough that reading them never holds up a search for long. */
const PAGES_PER_READ = 256;
const READS_AHEAD = 3;

type Columns = { [Name in keyof Omit<ArtistRow, 'point' | 'creditCodes'>]: ArtistRow[Name][] } & {
  /** Each artist's as JSON text, to be parsed in its own turn. */
  credits: string[] | null;
  lat: number[];
  lng: number[];
};

const milliseconds = (column: string) =>
  sql.raw(`array_agg(floor(date_part('epoch', ${column}) * 1000 + 0.0005)::int8)`);

/** One JSON text of columns costs the database and the driver a fraction of what rows do. */
async function readColumns({ db }: Source, which: SQL, credits = sql`null`) {
  const [{ json }] = await queryRows<{ json: string }>(
    db,
    sql`select to_json(found)::text as json from (
          select array_agg(id) as id, array_agg(stage_name) as "stageName",
            json_agg(categories) as categories, array_agg(gender) as gender,
            array_agg(birth_year) as "birthYear", array_agg(height_cm) as "heightCm",
            json_agg(languages) as languages, json_agg(skills) as skills,
            ${credits} as credits,
            array_agg(experience) as experience, array_agg(lat) as lat, array_agg(lng) as lng,
            array_agg(reels <> '[]') as "hasReel", array_agg(portfolio <> '[]') as "hasPortfolio",
            ${milliseconds('last_active_at')} as "lastActiveAt",
            ${milliseconds('first_visible_at')} as "firstVisibleAt"
          from artists where visible and ${which}) found`,
  );
  const found: Columns | { id: null } = JSON.parse(json);
  return found.id === null ? undefined : found;
}

function toRows({ settings }: Source, found: Columns | undefined): ArtistRow[] {
  if (!found) return [];
  return found.id.map((id, at) => ({
    id,
    stageName: found.stageName[at],
    categories: found.categories[at],
    gender: found.gender[at],
    birthYear: found.birthYear[at],
    heightCm: found.heightCm[at],
    languages: found.languages[at],
    skills: found.skills[at],
    creditCodes: [],
    experience: found.experience[at],
    point: coarsePoint({ lat: found.lat[at], lng: found.lng[at] }, settings.artistPointDecimals),
    hasReel: found.hasReel[at],
    hasPortfolio: found.hasPortfolio[at],
    lastActiveAt: found.lastActiveAt[at],
    firstVisibleAt: found.firstVisibleAt[at],
  }));
}

export async function readVisible(source: Source, ids: string[], lexicon: CreditLexicon) {
  const which = sql`id = any(${sql.param(ids)})`;
  const found = await readColumns(source, which, sql`array_agg(credits::text)`);
  const rows = toRows(source, found);
  const pause = pacer();
  for (const [at, credits] of (found?.credits ?? []).entries()) {
    await pause();
    rows[at].creditCodes = await lexicon.codesOfAll(JSON.parse(credits), pause);
  }
  return rows;
}

async function describeFile({ db }: Source) {
  const [file] = await queryRows<{ name: string; pages: number }>(
    db,
    sql`select pg_relation_filepath('artists') as name,
          (pg_relation_size('artists') / current_setting('block_size')::int)::int as pages`,
  );
  return file;
}

/**
 * Reads the table in disk order, with no transaction to hold open. A row that moves meanwhile was
 * changed, so the change log brings it. False if the whole file was rewritten meanwhile.
 */
async function readInDiskOrder(
  source: Source,
  read: (which: SQL) => Promise<void>,
  readers: number,
) {
  const file = await describeFile(source);
  let nextPage = 0;
  async function readOn() {
    while (nextPage < file.pages) {
      const [from, to] = [nextPage, (nextPage += PAGES_PER_READ)].map((page) => `(${page},0)`);
      await read(sql`ctid >= ${from}::tid and ctid < ${to}::tid`);
      await breathe();
    }
  }
  await Promise.all(Array.from({ length: readers }, readOn));
  return (await describeFile(source)).name === file.name;
}

/** Without their credits, which would double the time until the first search. */
export async function readAllVisible(source: Source): Promise<ArtistTable> {
  const table = new ArtistTable();
  async function read(which: SQL) {
    for (const row of toRows(source, await readColumns(source, which))) table.append(row);
  }
  return (await readInDiskOrder(source, read, READS_AHEAD)) ? table : readAllVisible(source);
}

/** The credits of the table's first slots. Artists who have changed since brought their own. */
export async function readAllCredits(
  source: Source,
  table: ArtistTable,
  slotCount: number,
  signal: AbortSignal,
): Promise<CodeLists> {
  const lists = new CodeLists();
  const listOf = new Uint32Array(slotCount);
  // The first is empty, for those without credits.
  lists.endList();
  async function read(which: SQL) {
    signal.throwIfAborted();
    const found = await queryRows<{ id: string; credits: string }>(
      source.db,
      sql`select id, credits::text from artists where visible and credits <> '[]' and ${which}`,
    );
    const pause = pacer();
    for (const { id, credits } of found) {
      const slot = table.slotOf(id) ?? slotCount;
      if (slot >= slotCount) continue;
      listOf[slot] = lists.size;
      lists.append(await table.dictionaries.credit.codesOfAll(JSON.parse(credits), pause));
      await pause();
    }
  }
  // One read at a time leaves room for searches.
  while (!(await readInDiskOrder(source, read, 1)));
  return lists.pick(listOf);
}
