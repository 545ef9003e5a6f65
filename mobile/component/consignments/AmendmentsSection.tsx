import { useTranslation } from 'react-i18next';
import type { Amendment } from '@arriero/core/consignment/consignment';
import { Fact } from '@/component/common/Fact';
import { RowGroup } from '@/component/common/RowGroup';
import { Section } from '@/component/common/Section';
import { useFormat } from '@/i18n/useFormat';
import { dotted } from '@/utils/dotted';

export function AmendmentsSection({ amendments }: { amendments: Amendment[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (amendments.length === 0) return null;
  return (
    <Section title={t('detail.amendments')}>
      <RowGroup>
        {amendments.map(({ subject, from, to, reason, at }, index) => (
          <Fact
            key={index}
            label={dotted(t(`detail.amended.${subject}`), format.dateTime(at))}
            value={to || t('detail.none')}
            detail={dotted(
              t('detail.before', { value: from || t('detail.none') }),
              reason && t('detail.reason', { reason }),
            )}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
