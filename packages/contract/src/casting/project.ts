import * as z from 'zod';
import { instant, pageQuery, text } from '../common';

export const PROJECT_STATUSES = ['draft', 'active', 'archived'] as const;
const status = z.enum(PROJECT_STATUSES);

export const projectInput = z.object({ title: text(2, 80), description: text(0, 3000).optional() });
export type ProjectInput = z.infer<typeof projectInput>;
export const projectChange = projectInput.extend({ status }).partial();
export type ProjectChange = z.infer<typeof projectChange>;
export const projectQuery = pageQuery.extend({ status: status.optional() });
export type ProjectQuery = z.output<typeof projectQuery>;

export const project = z.object({
  id: z.string(),
  recruiterId: z.string(),
  title: z.string(),
  description: z.string(),
  status,
  createdAt: instant,
  updatedAt: instant,
  callCount: z.int(),
  openCallCount: z.int(),
  shortlistCount: z.int(),
});
export type Project = z.infer<typeof project>;
