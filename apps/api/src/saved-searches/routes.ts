import type { Routes } from '../http/routes';

export const savedSearchRoutes: Routes = async () => {};
