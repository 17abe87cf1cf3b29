import type { Routes } from '../http/routes';

export const searchRoutes: Routes = async () => {};
