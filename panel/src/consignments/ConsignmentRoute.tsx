import type { Consignment } from '@arriero/core/consignment/consignment';
import { Outlet, useOutletContext, useParams } from 'react-router';
import { useConsignment } from '../api/records';
import { QueryResult } from '../common/QueryResult';

/** Loads the consignment named by the `id` parameter for the child routes. */
export function ConsignmentRoute() {
  const { id = '' } = useParams();
  return (
    <QueryResult query={useConsignment(id)}>
      {(consignment) => <Outlet key={id} context={consignment} />}
    </QueryResult>
  );
}

export const useRouteConsignment = () => useOutletContext<Consignment>();
