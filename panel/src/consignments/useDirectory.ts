import type { User } from '@arriero/core/accounts/account';
import type { Client, Vehicle } from '@arriero/core/directory/records';
import { useClients, useUsers, useVehicles } from '../api/records';

/** The records that a consignment can refer to. */
export interface Directory {
  clients: Client[];
  vehicles: Vehicle[];
  users: User[];
}

/** Combines the three queries into one result for `QueryResult`. */
export function useDirectory() {
  const clients = useClients();
  const vehicles = useVehicles();
  const users = useUsers();
  const data: Directory | undefined = clients.data &&
    vehicles.data &&
    users.data && { ...clients.data, ...vehicles.data, ...users.data };
  return {
    data,
    error: clients.error ?? vehicles.error ?? users.error,
    refetch: () => Promise.all([clients.refetch(), vehicles.refetch(), users.refetch()]),
  };
}
