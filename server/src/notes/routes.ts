import type { Routes } from '../http/routes';

export const noteRoutes: Routes = async () => {};
