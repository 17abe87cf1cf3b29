import type { Routes } from '../http/routes';
import type { NeedsSortKeys } from './applications/queries';
import { applicationRoutes } from './applications/routes';
import { artistSideRoutes } from './artist-side/routes';
import { callRoutes } from './calls/routes';
import { decisionRoutes } from './candidates/routes';
import { inviteRoutes } from './invites/routes';
import { projectRoutes } from './projects/routes';
import { requestRoutes } from './requests/routes';
import { shortlistRoutes } from './shortlist/routes';
import { slotRoutes } from './slots/routes';

const SUBJECTS: Routes<NeedsSortKeys>[] = [
  projectRoutes,
  callRoutes,
  applicationRoutes,
  shortlistRoutes,
  inviteRoutes,
  requestRoutes,
  slotRoutes,
  decisionRoutes,
  artistSideRoutes,
];

export const castingRoutes: Routes<NeedsSortKeys> = async (app, { context }) => {
  for (const routes of SUBJECTS) await app.register(routes, { context });
};
