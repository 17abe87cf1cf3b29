import type { Routes } from '../http/routes';

export const referenceRoutes: Routes = async () => {};
