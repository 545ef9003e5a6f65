import { companyRecordSchema, usersReplySchema } from '@arriero/core/accounts/administration';
import { consignmentSchema } from '@arriero/core/consignment/consignment';
import { clientsReplySchema, vehiclesReplySchema } from '@arriero/core/directory/requests';
import { useApi } from './queries';

export const useCompany = () => useApi('/admin/company', companyRecordSchema);
export const useUsers = () => useApi('/admin/users', usersReplySchema);
export const useClients = () => useApi('/admin/clients', clientsReplySchema);
export const useVehicles = () => useApi('/admin/vehicles', vehiclesReplySchema);

export const useConsignment = (id: string) =>
  useApi(`/consignments/${encodeURIComponent(id)}`, consignmentSchema);
