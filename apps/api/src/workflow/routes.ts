import type { Routes } from '../http/routes';

export const workflowRoutes: Routes = async () => {};
