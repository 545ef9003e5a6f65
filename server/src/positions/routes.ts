import type { Routes } from '../http/routes';

export const positionRoutes: Routes = async () => {};
