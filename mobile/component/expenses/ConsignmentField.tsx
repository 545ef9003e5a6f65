import { useTranslation } from 'react-i18next';
import { SelectField } from '@/component/common/SelectField';
import { useSummary } from '@/component/consignments/useSummary';
import { useFormat } from '@/i18n/useFormat';
import { loadLinkableConsignments } from '@/store/expenseThunks';
import { useLoaded } from '@/store/useLoaded';
import { dotted } from '@/utils/dotted';

interface Props {
  value: string | null;
  onChange: (consignmentId: string | null) => void;
}

export function ConsignmentField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const summary = useSummary();
  const { value: consignments = [] } = useLoaded(loadLinkableConsignments, value);
  const options = consignments.map((consignment) => ({
    value: consignment.id,
    title: summary.route(consignment),
    subtitle: dotted(consignment.number, format.shortDate(consignment.plannedDate)),
  }));

  return (
    <SelectField
      title={t('expenses.consignment')}
      selected={value ?? undefined}
      options={[{ value: undefined, title: t('expenses.noConsignment') }, ...options]}
      onSelect={(consignmentId) => onChange(consignmentId ?? null)}
    />
  );
}
