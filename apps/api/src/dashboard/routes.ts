import type { Routes } from '../http/routes';

export const dashboardRoutes: Routes = async () => {};
