import type { AuditEvent } from '@arriero/core/audit/event';
import { describeReservation } from '@arriero/core/consignment/reservationWording';
import type { SyncItem } from '@arriero/core/sync/items';
import { useTranslation } from 'react-i18next';
import { Hash } from '../common/DescriptionList';
import { FilePreview } from '../common/FilePreview';
import { ValueChange } from '../common/ValueChange';
import { ReservationSummary } from '../consignments/detail/ReservationsSection';
import { SignatureSummary } from '../consignments/detail/SignaturesSection';
import { joinParts, useFormat, useLanguage } from '../i18n/format';
import { translateProblem } from '../i18n/translateProblem';
import { parsePayload } from './parsePayload';
import { TermsDiff } from './TermsDiff';

/** A sync item that was not applied. Only the audit trail has it, so its files are shown here. */
function UnappliedItem({ item }: { item: SyncItem }) {
  const { t } = useTranslation();
  const format = useFormat();
  switch (item.entity) {
    case 'signature':
      return <SignatureSummary signature={item.payload} />;
    case 'reservation':
      return <ReservationSummary reservation={item.payload} />;
    case 'delivery':
      return (
        <FilePreview fileId={item.payload.pdfFileId} title={t('audit.keptPdf')}>
          {t('audit.keptPdf')}
        </FilePreview>
      );
    case 'status':
      return <p>{format.status(item.payload.status)}</p>;
    case 'arrival':
      return <p>{t(`consignments.arrivals.${item.payload.stop}`)}</p>;
    case 'draft':
      return <TermsDiff from={{}} to={item.payload.terms} />;
    default:
      return null;
  }
}

function PayloadDetails({ event }: { event: AuditEvent }) {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const payload = parsePayload(event);
  switch (payload?.action) {
    case 'edited':
    case 'amended':
    case 'edit_overridden':
      return <TermsDiff from={payload.from} to={payload.to} />;
    case 'assigned':
    case 'reassigned':
    case 'handover_undone':
      return <ValueChange from={payload.from?.name ?? ''} to={payload.to.name} />;
    case 'status_changed':
      return <p>{format.status(payload.status)}</p>;
    case 'arrived':
      return <p>{joinParts(t(`consignments.places.${payload.stop}`), payload.address)}</p>;
    case 'signed':
      return (
        <p>{joinParts(t(`fields.${payload.signature.role}`), payload.signature.signerName)}</p>
      );
    case 'reservation_added':
      return <p>{describeReservation(payload.reservation, language)}</p>;
    case 'delivered':
      return (
        <p>
          {t('audit.pdfHash')}: <Hash>{payload.docHash}</Hash>
        </p>
      );
    case 'work_kept':
    case 'work_refused':
      return (
        <>
          {payload.problem && <p className="text-stop">{translateProblem(t, payload.problem)}</p>}
          <UnappliedItem item={payload.item} />
        </>
      );
    case 'deca_issued':
      return <p>{t('compliance.deca.version', { number: payload.number })}</p>;
    case 'links_revoked':
      return <p>{t(`compliance.links.names.${payload.kind}`)}</p>;
    default:
      return null;
  }
}

export function EventDetails({ event }: { event: AuditEvent }) {
  const { t } = useTranslation();
  const { reason } = event.payload;
  return (
    <>
      <PayloadDetails event={event} />
      {typeof reason === 'string' && <p>{`${t('fields.reason')}: ${reason}`}</p>}
    </>
  );
}
