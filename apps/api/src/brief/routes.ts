import type { Routes } from '../http/routes';

export const briefRoutes: Routes = async () => {};
