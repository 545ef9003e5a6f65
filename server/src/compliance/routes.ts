import type { Routes } from '../http/routes';

export const complianceRoutes: Routes = async () => {};
