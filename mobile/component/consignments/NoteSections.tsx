import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { currentSignatures } from '@arriero/core/consignment/signature';
import { Photo } from '@/component/common/Photo';
import { Section } from '@/component/common/Section';
import { AmendmentsSection } from './AmendmentsSection';
import { GoodsSection } from './GoodsSection';
import { PartiesSection } from './PartiesSection';
import { ReservationsSection } from './ReservationsSection';
import { SignaturesSection } from './SignaturesSection';
import { TransportSection } from './TransportSection';

/** The read-only sections below the two stops. */
export const NoteSections = memo(function NoteSections({
  consignment,
}: {
  consignment: Consignment;
}) {
  const { t } = useTranslation();
  return (
    <>
      <GoodsSection lines={consignment.goodsLines} />
      <ReservationsSection entries={consignment.reservationEntries} />
      <AmendmentsSection amendments={consignment.amendments} />
      <SignaturesSection signatures={currentSignatures(consignment)} />
      <PartiesSection terms={consignment} />
      <TransportSection consignment={consignment} />
      {consignment.scanFileId && (
        <Section title={t('detail.attachments')}>
          <Photo fileId={consignment.scanFileId} label={t('detail.paperNote')} className="h-44" />
        </Section>
      )}
    </>
  );
});
