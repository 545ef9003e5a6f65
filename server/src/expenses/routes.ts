import type { Routes } from '../http/routes';

export const expenseRoutes: Routes = async () => {};
