import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { statusSchema } from '@arriero/core/consignment/consignment';
import type { ConsignmentFilter } from '@arriero/core/consignment/search';
import { ButtonRow } from '@/component/common/ButtonRow';
import { useGetDriversQuery } from '@/store/officeSlice';
import { DateFilter } from './DateFilter';
import { FilterButton } from './FilterButton';

interface Props {
  filter: ConsignmentFilter;
  onChange: (filter: ConsignmentFilter) => void;
}

export function Filters({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const drivers = useGetDriversQuery(undefined).data?.drivers ?? [];

  return (
    <View className="border-b-2 border-tile px-4 pb-3">
      <ButtonRow>
        <FilterButton
          title={t('office.filter.status')}
          options={[undefined, ...statusSchema.options].map((value) => ({
            value,
            title: t(value ? `common.status.${value}` : 'office.filter.anyStatus'),
          }))}
          selected={filter.status}
          onSelect={(status) => onChange({ ...filter, status })}
        />
        <DateFilter
          date={filter.from}
          onChange={(day) => onChange({ ...filter, from: day, to: day })}
        />
        <FilterButton
          title={t('common.signer.driver')}
          options={[
            { value: undefined, title: t('office.filter.anyDriver') },
            ...drivers.map(({ id, name }) => ({ value: id, title: name })),
          ]}
          selected={filter.driverId}
          onSelect={(driverId) => onChange({ ...filter, driverId })}
        />
      </ButtonRow>
    </View>
  );
}
