import type { Routes } from '../http/routes';

export const artistRoutes: Routes = async () => {};
