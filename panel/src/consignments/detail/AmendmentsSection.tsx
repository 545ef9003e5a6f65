import type { Amendment } from '@arriero/core/consignment/consignment';
import { useTranslation } from 'react-i18next';
import { DescriptionList } from '../../common/DescriptionList';
import { Section } from '../../common/Page';
import { ValueChange } from '../../common/ValueChange';
import { useFormat } from '../../i18n/format';

const SUBJECT_LABELS = {
  driver: 'fields.driver',
  vehicle: 'fields.vehicle',
  trailer: 'fields.trailer',
  unloadPlace: 'consignments.places.unload',
} as const;

export function AmendmentsSection({ amendments }: { amendments: Amendment[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('consignments.amendments')}>
      <ol className="divided-list">
        {amendments.map(({ subject, from, to, reason, at }, index) => (
          <li key={index}>
            <DescriptionList
              items={[
                [t(SUBJECT_LABELS[subject]), <ValueChange from={from} to={to} />],
                [t('fields.reason'), reason],
                [t('fields.date'), format.dateTime(at)],
              ]}
            />
          </li>
        ))}
      </ol>
    </Section>
  );
}
