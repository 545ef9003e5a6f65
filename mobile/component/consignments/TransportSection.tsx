import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { Fact } from '@/component/common/Fact';
import { RowGroup } from '@/component/common/RowGroup';
import { Section } from '@/component/common/Section';
import { useFormat } from '@/i18n/useFormat';

export function TransportSection({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { plannedDate, plannedDeliveryDate, priceCents } = consignment;
  const facts = [
    ['plannedDate', format.day(plannedDate)],
    ['plannedDeliveryDate', plannedDeliveryDate && format.day(plannedDeliveryDate)],
    ['driverName', consignment.driverName],
    ['plate', consignment.plate],
    ['trailerPlate', consignment.trailerPlate],
    ['reference', consignment.reference],
    ['priceCents', priceCents === null ? null : format.money(priceCents)],
    ['contractReference', consignment.contractReference],
    ['specialPermit', consignment.specialPermit],
  ] as const;
  return (
    <Section title={t('detail.transport')}>
      <RowGroup>
        {facts.map(([name, value]) =>
          value ? <Fact key={name} label={t(`detail.facts.${name}`)} value={value} /> : null,
        )}
      </RowGroup>
    </Section>
  );
}
