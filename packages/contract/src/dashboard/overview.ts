import * as z from 'zod';
import { calendarDate, instant, pageOf, text } from '../common';
import { notification, slot } from '../casting';
import { needsPage } from './needs';
import { stageCounts } from './pipeline';

export const dashboardCounts = z.object({
  openCalls: z.int(),
  newApplications: z.int(),
  pendingInvites: z.int(),
  upcomingSlots: z.int(),
});
export type DashboardCounts = z.infer<typeof dashboardCounts>;

export const openCall = z.object({
  id: z.string(),
  title: z.string(),
  projectTitle: z.string(),
  categoryId: z.string(),
  openings: z.int(),
  closesAt: instant,
  funnel: stageCounts,
});
export type OpenCall = z.infer<typeof openCall>;

export const dashboardQuery = z.object({ timeZone: text(1, 64).default('UTC') });

/** Everything that the dashboard shows. */
export const dashboard = z.object({
  hasProjects: z.boolean(),
  counts: dashboardCounts,
  needs: needsPage,
  stages: stageCounts,
  /** Up to five active projects. A role is cast when every opening is booked. */
  casts: z.array(
    z.object({ projectId: z.string(), title: z.string(), roles: z.int(), cast: z.int() }),
  ),
  /** Those that close soonest. */
  calls: z.array(openCall),
  /** The last 14 days in `timeZone`, oldest first. */
  applicationDays: z.array(
    z.object({ date: calendarDate, from: instant, to: instant, count: z.int() }),
  ),
  invites: z.object({ accepted: z.int(), declined: z.int(), sent: z.int(), expired: z.int() }),
  agenda: z.array(slot),
  notifications: z.array(notification),
});
export type Dashboard = z.infer<typeof dashboard>;

export const openCallPage = pageOf(openCall);
