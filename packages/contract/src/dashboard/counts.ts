import * as z from 'zod';

export const dashboardCounts = z.object({
  openCalls: z.int(),
  newApplications: z.int(),
  pendingInvites: z.int(),
  upcomingSlots: z.int(),
});
export type DashboardCounts = z.infer<typeof dashboardCounts>;
