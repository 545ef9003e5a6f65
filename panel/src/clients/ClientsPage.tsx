import { formatAddress } from '@arriero/core/consignment/places';
import type { Client } from '@arriero/core/directory/records';
import { useTranslation } from 'react-i18next';
import { useClients } from '../api/records';
import { QueryResult } from '../common/QueryResult';
import { RecordsPage } from '../common/RecordsPage';
import { TwoLineCell, type Column } from '../common/Table';
import { ClientDialog } from './ClientDialog';

export function ClientsPage() {
  const { t } = useTranslation();
  const columns: Column<Client>[] = [
    { title: t('fields.taxId'), cell: ({ taxId }) => taxId, kind: 'nowrap' },
    {
      title: t('fields.address'),
      kind: 'wide',
      cell: (client) => (
        <TwoLineCell
          primary={formatAddress(client)}
          secondary={client.lat === null && t('clients.noCoordinates')}
        />
      ),
    },
    {
      title: t('fields.contactName'),
      cell: ({ contactName, contactPhone }) => (
        <TwoLineCell primary={contactName} secondary={contactPhone} />
      ),
    },
    { title: t('clients.kind'), cell: ({ kind }) => t(`fields.${kind}`), kind: 'nowrap' },
  ];
  return (
    <QueryResult query={useClients()}>
      {({ clients }) => (
        <RecordsPage
          kind="clients"
          records={clients}
          nameColumn={{ title: t('fields.legalName'), cell: ({ name }) => name }}
          columns={columns}
          getSearchTexts={({ name, taxId, town }) => [name, taxId, town]}
          isInactive={({ archived }) => archived}
          renderEditor={(client) => <ClientDialog client={client} />}
        />
      )}
    </QueryResult>
  );
}
