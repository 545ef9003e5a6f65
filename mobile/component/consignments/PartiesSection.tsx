import { useTranslation } from 'react-i18next';
import { formatAddress } from '@arriero/core/consignment/places';
import type { Terms } from '@arriero/core/consignment/terms';
import { Fact } from '@/component/common/Fact';
import { RowGroup } from '@/component/common/RowGroup';
import { Section } from '@/component/common/Section';
import { dotted } from '@/utils/dotted';

export function PartiesSection({ terms }: { terms: Terms }) {
  const { t } = useTranslation();
  const parties = [
    { label: t('common.signer.shipper'), party: terms.shipper },
    { label: t('detail.contractingShipper'), party: terms.contractingShipper },
    { label: t('common.signer.consignee'), party: terms.consignee },
    { label: t('detail.carrier'), party: terms.carrier },
  ];
  return (
    <Section title={t('detail.parties')}>
      <RowGroup>
        {parties.map(({ label, party }) =>
          party?.name ? (
            <Fact
              key={label}
              label={label}
              value={party.name}
              detail={dotted(party.taxId, formatAddress(party))}
            />
          ) : null,
        )}
      </RowGroup>
    </Section>
  );
}
