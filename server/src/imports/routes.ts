import type { Routes } from '../http/routes';

export const importRoutes: Routes = async () => {};
