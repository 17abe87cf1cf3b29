import { setImmediate } from 'node:timers/promises';
import { nameKey } from '../../reference/name-key';
import type { Entry, ImportSource } from '../import-source';
import { findHeader, labelOf, lettersOf, readHeader, REQUIRED_HEADINGS } from './columns';
import type { Column, Columns } from './columns';
import { columnOf, rowReader } from './rows';
import { readTable, refused, type Table } from './tables';

/** A sheet is read whole. */
const MAX_MEGABYTES = 100;
const MAX_PROBLEMS = 20;
const MAX_QUOTED = 60;
const BATCH = 1000;

const isBlank = (cell: string) => cell.trim() === '';

function problemAt(number: number, column: Column | undefined, message: string, value = '') {
  const shown = value.trim().replace(/[\s\p{Cc}]+/gu, ' ');
  const isQuoted = shown !== '' && shown.length <= MAX_QUOTED && !message.includes(`"${shown}`);
  const place = [`Row ${number}`, column && labelOf(column), isQuoted && `"${shown}"`];
  return `${place.filter(Boolean).join(', ')}: ${message}`;
}

/** Reads every row below the header, so that one run names many problems. */
function readEntries(table: Table, headerIndex: number, columns: Columns) {
  const header = table[headerIndex];
  const readRow = rowReader(columns, table.slice(headerIndex + 1));
  const entries: Entry[] = [];
  const entriesById = new Map<string, Entry>();
  const problems: string[] = [];

  for (let index = headerIndex + 1; index < table.length; index++) {
    const [row, number] = [table[index], index + 1];
    if (row.every(isBlank) || row.every((cell, place) => cell === header[place])) continue;
    const reported = new Set<Column | undefined>();
    function report(field: string, message: string) {
      const column = columnOf(columns, field);
      if (reported.has(column)) return;
      reported.add(column);
      const value = (column && row.at(column.index)) ?? '';
      problems.push(problemAt(number, column, isBlank(value) ? 'Fill this in.' : message, value));
    }

    const stray = row.findIndex((cell, place) => place >= header.length && !isBlank(cell));
    const artist = stray < 0 ? readRow(row, report) : undefined;
    if (stray >= 0) {
      const advice = 'This lies past the last heading. Put a cell that holds a list in quotes.';
      problems.push(`Row ${number}, column ${lettersOf(stray)}: ${advice}`);
    }
    if (problems.length > MAX_PROBLEMS) break;
    if (!artist) continue;
    const earlier = entriesById.get(artist.id);
    if (earlier && nameKey(earlier.artist.stageName) !== nameKey(artist.stageName)) {
      report('id', `Row ${earlier.number} gives this id to ${earlier.artist.stageName}.`);
    }
    const entry = { number, artist };
    entries.push(entry);
    entriesById.set(artist.id, entry);
  }
  if (problems.length > MAX_PROBLEMS) problems.splice(MAX_PROBLEMS, Infinity, 'There are more.');
  if (problems.length > 0) throw refused(problems.join('\n'));
  return entries;
}

/** A CSV or XLSX file of `size` bytes, with an artist in each row. */
export async function openSheet(file: string, size: number): Promise<ImportSource> {
  if (size > MAX_MEGABYTES * 1024 * 1024) {
    throw refused(`A sheet may have up to ${MAX_MEGABYTES} MB. Split it, or use JSON Lines.`);
  }
  const table = await readTable(file);
  const header = findHeader(table);
  if (!header) throw refused(`No row names the columns, which must include: ${REQUIRED_HEADINGS}.`);
  const { columns, problems, ignored } = readHeader(table[header.index]);
  if (problems.length > 0) throw refused(`Row ${header.index + 1}: ${problems.join(' ')}`);
  const entries = readEntries(table, header.index, columns);

  return {
    async *batches() {
      for (let start = 0; start < entries.length; start += BATCH) {
        // Lets the batch before this one send the database its statement.
        await setImmediate();
        const share = Math.min(1, (start + BATCH) / entries.length);
        yield { entries: entries.slice(start, start + BATCH), share };
      }
    },
    withMedia: () => entries,
    refusal: (number, field, message, value) =>
      refused(problemAt(number, columnOf(columns, field), message, value)),
    ignoredColumns: ignored,
  };
}
