import type { Reservation } from '@arriero/core/consignment/reservation';
import { describeReservation } from '@arriero/core/consignment/reservationWording';
import { useTranslation } from 'react-i18next';
import { FilePreview } from '../../common/FilePreview';
import { Section } from '../../common/Page';
import { joinParts, useFormat, useLanguage } from '../../i18n/format';

export function ReservationSummary({ reservation }: { reservation: Reservation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const { stage, raisedBy, at, photoFileIds } = reservation;
  return (
    <div>
      <p className="whitespace-pre-line font-medium">
        {describeReservation(reservation, language)}
      </p>
      <p className="text-sm text-soft">
        {joinParts(t(`consignments.stops.${stage}`), t(`fields.${raisedBy}`), format.dateTime(at))}
      </p>
      <div className="mt-2 flex flex-wrap gap-3 empty:hidden">
        {photoFileIds.map((fileId, index) => (
          <FilePreview
            key={index}
            fileId={fileId}
            title={t('consignments.photo', { number: index + 1 })}
          />
        ))}
      </div>
    </div>
  );
}

export function ReservationsSection({ reservations }: { reservations: Reservation[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('consignments.reservations')}>
      {reservations.length === 0 && <p className="text-soft">{t('consignments.noReservations')}</p>}
      {reservations.map((reservation) => (
        <ReservationSummary key={reservation.id} reservation={reservation} />
      ))}
    </Section>
  );
}
