import type { Consignment } from '@arriero/core/consignment/consignment';
import { hasEnded } from '@arriero/core/consignment/status';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { AuditSection } from '../../audit/AuditSection';
import { LinkButton } from '../../common/Button';
import { FilePreview } from '../../common/FilePreview';
import { Notice } from '../../common/Notice';
import { Page } from '../../common/Page';
import { DecaSection, MissingDecaDataNotice } from '../../compliance/DecaSection';
import { EvidenceSection } from '../../compliance/EvidenceSection';
import { LinksSection } from '../../compliance/LinksSection';
import { useRouteConsignment } from '../ConsignmentRoute';
import { StatusChip } from '../StatusChip';
import { AmendmentsSection } from './AmendmentsSection';
import { NotesSection } from './NotesSection';
import { ReservationsSection } from './ReservationsSection';
import { SignaturesSection } from './SignaturesSection';
import { GoodsSection, StopSection, TransportSection } from './termsSections';
import { Timeline } from './Timeline';

function Actions({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const { number, status, signatures, pdfFileId } = consignment;
  const isDraft = status === 'draft';
  const editAction = signatures.length > 0 ? 'amend' : 'edit';
  return (
    <>
      <LinkButton to="duplicate">{t('consignments.duplicate')}</LinkButton>
      {!hasEnded(status) && (
        <>
          <LinkButton to={editAction}>{t(`consignments.${editAction}`)}</LinkButton>
          <LinkButton to="assign" variant={isDraft ? 'primary' : 'plain'}>
            {t(isDraft ? 'consignments.assign' : 'consignments.reassign')}
          </LinkButton>
          <LinkButton to="cancel" variant="danger">
            {t('consignments.cancel')}
          </LinkButton>
        </>
      )}
      {pdfFileId && (
        <FilePreview fileId={pdfFileId} title={`e-CMR ${number}`} variant="primary">
          {t('consignments.openPdf')}
        </FilePreview>
      )}
    </>
  );
}

function FlagsNotice({ flags }: Pick<Consignment, 'flags'>) {
  const { t } = useTranslation();
  const dismissLink = <LinkButton to="dismiss-flags">{t('consignments.dismiss')}</LinkButton>;
  return (
    <Notice tone="warning" action={dismissLink}>
      <b>{t('consignments.flagged')}</b>
      {flags.map((flag) => (
        <p key={flag}>{t(`audit.flags.${flag}`)}</p>
      ))}
    </Notice>
  );
}

export function ConsignmentPage() {
  const { t } = useTranslation();
  const consignment = useRouteConsignment();
  const { id, number, status, flags, cancelReason, amendments } = consignment;
  return (
    <Page
      title={number}
      badge={<StatusChip status={status} />}
      actions={<Actions consignment={consignment} />}
    >
      {flags.length > 0 && <FlagsNotice flags={flags} />}
      {cancelReason && <Notice>{t('consignments.cancelledFor', { reason: cancelReason })}</Notice>}
      <MissingDecaDataNotice consignment={consignment} />
      <Timeline consignment={consignment} />
      <div className="grid gap-5 md:grid-cols-2">
        <StopSection consignment={consignment} stop="load" />
        <StopSection consignment={consignment} stop="unload" />
      </div>
      <div className="grid items-start gap-5 xl:grid-cols-[minmax(0,1fr)_22rem]">
        <div className="min-w-0 space-y-5">
          <TransportSection consignment={consignment} />
          <GoodsSection goodsLines={consignment.goodsLines} />
          {amendments.length > 0 && <AmendmentsSection amendments={amendments} />}
          <SignaturesSection consignment={consignment} />
          <ReservationsSection reservations={consignment.reservationEntries} />
          <AuditSection consignment={consignment} />
        </div>
        <div className="min-w-0 space-y-5">
          <NotesSection consignmentId={id} />
          <DecaSection consignment={consignment} />
          <LinksSection consignment={consignment} />
          <EvidenceSection consignment={consignment} />
        </div>
      </div>
      <Outlet context={consignment} />
    </Page>
  );
}
