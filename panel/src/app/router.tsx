import { createBrowserRouter, Navigate, type RouteObject } from 'react-router';
import { AccountPage } from '../account/AccountPage';
import { ClientsPage } from '../clients/ClientsPage';
import { CompanyPage } from '../company/CompanyPage';
import { RevokeLinkDialog } from '../compliance/RevokeLinkDialog';
import { AmendDialog } from '../consignments/actions/AmendDialog';
import { AssignDialog } from '../consignments/actions/AssignDialog';
import { CancelDialog } from '../consignments/actions/CancelDialog';
import { DismissFlagsDialog } from '../consignments/actions/DismissFlagsDialog';
import { ConsignmentRoute } from '../consignments/ConsignmentRoute';
import { ConsignmentsPage } from '../consignments/ConsignmentsPage';
import { ConsignmentPage } from '../consignments/detail/ConsignmentPage';
import {
  DuplicateConsignmentPage,
  EditConsignmentPage,
  NewConsignmentPage,
} from '../consignments/form/pages';
import { ExpensesPage } from '../expenses/ExpensesPage';
import { ImportPage } from '../imports/ImportPage';
import { UsersPage } from '../users/UsersPage';
import { VehiclesPage } from '../vehicles/VehiclesPage';
import { App } from './App';
import { CrashPage, NotFoundPage } from './errorPages';

const consignmentRoutes: RouteObject[] = [
  {
    path: '',
    element: <ConsignmentPage />,
    children: [
      { path: 'assign', element: <AssignDialog /> },
      { path: 'amend', element: <AmendDialog /> },
      { path: 'cancel', element: <CancelDialog /> },
      { path: 'dismiss-flags', element: <DismissFlagsDialog /> },
      { path: 'revoke-copy', element: <RevokeLinkDialog kind="copy" /> },
      { path: 'revoke-deca', element: <RevokeLinkDialog kind="deca" /> },
    ],
  },
  { path: 'edit', element: <EditConsignmentPage /> },
  { path: 'duplicate', element: <DuplicateConsignmentPage /> },
];

const pageRoutes: RouteObject[] = [
  { index: true, element: <Navigate to="/consignments" replace /> },
  { path: 'consignments', element: <ConsignmentsPage /> },
  { path: 'consignments/new', element: <NewConsignmentPage /> },
  { path: 'consignments/import', element: <ImportPage /> },
  { path: 'consignments/:id', element: <ConsignmentRoute />, children: consignmentRoutes },
  { path: 'clients/:id?', element: <ClientsPage /> },
  { path: 'vehicles/:id?', element: <VehiclesPage /> },
  { path: 'users/:id?/:action?', element: <UsersPage /> },
  { path: 'expenses', element: <ExpensesPage /> },
  { path: 'company', element: <CompanyPage /> },
  { path: 'account', element: <AccountPage /> },
  { path: '*', element: <NotFoundPage /> },
];

export const router = createBrowserRouter(
  [{ element: <App />, errorElement: <CrashPage />, children: pageRoutes }],
  { basename: import.meta.env.BASE_URL },
);
