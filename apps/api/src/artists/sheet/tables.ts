import { readFile } from 'node:fs/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { fileTypeFromBuffer } from 'file-type';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { OperatorError } from '../../operator-error';
import { findHeader, HEADER_ROWS } from './columns';

const SEPARATORS = [',', ';', '\t', '|'];

/** A sheet's cells as text. Row `n` is at `n - 1`, empty rows included. */
export type Table = string[][];

export const refused = (problem: string) => new OperatorError(`${problem} Nothing was imported.`);

function readCsv(bytes: Buffer): Table {
  const text = legacyHookDecode(bytes, 'utf-8').replace(/\r+\n?/g, '\n');
  const parse = (delimiter: string, preview = 0) =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', preview, fastMode: false });
  // Titles and lists in cells mislead counting, so the separator is the one that gives a header.
  const headings = SEPARATORS.map((each) => findHeader(parse(each, HEADER_ROWS).data)?.known ?? 0);
  const { data, errors } = parse(SEPARATORS[headings.indexOf(Math.max(...headings))]);
  const badQuote = errors.at(0);
  if (!badQuote) return data;
  throw refused(`Row ${(badQuote.row ?? 0) + 1}: A cell's quotation marks do not pair up.`);
}

function asText(cell: unknown) {
  if (cell instanceof Date) return cell.toJSON() ?? '';
  // Excel shows 15 digits of a number. The rest is the noise of binary fractions.
  if (typeof cell === 'number')
    return cell >= 1e15 ? cell.toExponential() : `${+cell.toPrecision(15)}`;
  return String(cell ?? '');
}

async function readXlsx(bytes: Buffer): Promise<Table> {
  const sheets = await readWorkbook(bytes).catch(() => {
    throw refused('This workbook is damaged and cannot be read.');
  });
  const rosters = sheets.filter(({ data }) =>
    findHeader(data.slice(0, HEADER_ROWS).map((row) => row.map(asText))),
  );
  if (rosters.length > 1) {
    const names = rosters.map(({ sheet }) => `"${sheet}"`).join(', ');
    throw refused(`Several sheets list artists: ${names}. Save each as a file of its own.`);
  }
  return rosters.at(0)?.data.map((row) => row.map(asText)) ?? [];
}

export async function readTable(file: string): Promise<Table> {
  const bytes = await readFile(file);
  // Text can pass for a sound file: UTF-16's mark is also how an MPEG frame starts.
  const format = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (!format?.mime.startsWith('application/')) return readCsv(bytes);
  if (['xlsx', 'xlsm'].includes(format.ext) || (/\.xlsx$/i.test(file) && format.ext === 'zip')) {
    return readXlsx(bytes);
  }
  throw refused('This kind of file cannot be read. Save it as XLSX without a password, or as CSV.');
}
