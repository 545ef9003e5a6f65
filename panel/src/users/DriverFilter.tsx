import { driversReplySchema } from '@arriero/core/consignment/search';
import { useTranslation } from 'react-i18next';
import { useApi } from '../api/queries';
import { SelectFilter } from '../common/filters';

export function DriverFilter() {
  const { t } = useTranslation();
  const drivers = useApi('/drivers', driversReplySchema).data?.drivers ?? [];
  const options = [
    { value: '', label: t('common.all') },
    ...drivers.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <SelectFilter name="driverId" label={t('fields.driver')} options={options} />;
}
