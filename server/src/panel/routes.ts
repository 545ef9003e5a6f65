import type { Routes } from '../http/routes';

export const panelRoutes: Routes = async () => {};
