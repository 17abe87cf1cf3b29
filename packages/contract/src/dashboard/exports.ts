import * as z from 'zod';
import { dashboardQuery } from './overview';
import { pipelineQuery } from './pipeline';

export const exportQuery = pipelineQuery
  .omit({ page: true, pageSize: true })
  .extend({ timeZone: dashboardQuery.shape.timeZone });
export type ExportQuery = z.output<typeof exportQuery>;

export const calendarLink = z.object({ url: z.string() });
export const currentCalendarLink = z.object({ url: z.string().nullable() });
