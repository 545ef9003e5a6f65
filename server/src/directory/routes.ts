import type { Routes } from '../http/routes';

export const directoryRoutes: Routes = async () => {};
