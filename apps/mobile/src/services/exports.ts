import { MAX_PAGE_SIZE, type ExportQuery, type PipelineQuery } from '@callboard/contract';
import { api } from './api';
import { pipeline } from './pipeline';

const EXPORT_TIMEOUT_MS = 300_000;

/** Reading the reply as text may drop its byte order mark, which Excel needs. */
export async function fetchPipelineCsv(filters: Partial<ExportQuery>) {
  const query = { ...filters, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };
  const text = await api.get('/pipeline/export.csv', { query, timeout: EXPORT_TIMEOUT_MS });
  return new TextEncoder().encode(text.replace(/^\uFEFF?/, '\uFEFF'));
}

/** Every row of a list, or none when it has more than `most`. */
export async function fetchWholeList(
  filters: Partial<PipelineQuery>,
  most: number,
  signal: AbortSignal,
) {
  const read = (page: number) =>
    pipeline.list({ ...filters, page, pageSize: MAX_PAGE_SIZE }, signal);
  const { items, total } = await read(1);
  if (total > most) return { items: [], total };
  const length = Math.ceil(total / MAX_PAGE_SIZE) - 1;
  const rest = await Promise.all(Array.from({ length }, (_, at) => read(at + 2)));
  const rows = [...items, ...rest.flatMap((page) => page.items)];
  return { items: [...new Map(rows.map((row) => [row.id, row])).values()], total };
}

export const calendarLink = {
  get: () => api.get('/me/calendar-link'),
  renew: (key: string) => api.post('/me/calendar-link', { key }),
  end: () => api.delete('/me/calendar-link'),
};
