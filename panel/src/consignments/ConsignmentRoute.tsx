import type { Consignment } from '@arriero/core/consignment/consignment';
import { Outlet, useOutletContext, useParams } from 'react-router';
import { getErrorCode } from '../api/http';
import { useConsignment } from '../api/records';
import { NotFoundPage } from '../app/errorPages';
import { QueryResult } from '../common/QueryResult';

/** Loads the consignment named by the `id` parameter for the child routes. */
export function ConsignmentRoute() {
  const { id = '' } = useParams();
  const query = useConsignment(id);
  const errorCode = getErrorCode(query.error);
  if (errorCode === 'not_found' || errorCode === 'invalid') return <NotFoundPage />;
  return (
    <QueryResult query={query}>
      {(consignment) => <Outlet key={id} context={consignment} />}
    </QueryResult>
  );
}

export const useRouteConsignment = () => useOutletContext<Consignment>();
