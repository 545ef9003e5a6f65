import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { photosLeft } from '@arriero/core/consignment/reservation';
import { REASON_WORDING } from '@arriero/core/consignment/reservationWording';
import type { SignerRole } from '@arriero/core/consignment/signature';
import { nextStop } from '@arriero/core/consignment/status';
import type { ScreenProps } from '@/app/routes';
import { Banner } from '@/component/common/Banner';
import { Button } from '@/component/common/Button';
import { DiscardGuard } from '@/component/common/DiscardGuard';
import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';
import { PhotoField } from '@/component/photos/PhotoField';
import { useLanguage } from '@/i18n/i18n';
import { selectConsignment } from '@/store/consignmentsSlice';
import { useAppSelector } from '@/store/hooks';
import { Chosen } from './Chosen';
import { ReasonPicker } from './ReasonPicker';
import { RemarkFields } from './RemarkFields';
import { useReservationForm } from './useReservationForm';

function ReservationSteps({
  consignment,
  signer,
}: {
  consignment: Consignment;
  signer?: SignerRole;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { form, reason, isUnsaved, pick, repick, save } = useReservationForm(consignment, signer);
  const stop = nextStop(consignment.status);

  return (
    <Screen
      header={<Header title={t('reservations.add')} />}
      footer={
        reason && (
          <Button variant="primary" icon="check" label={t('reservations.save')} onPress={save} />
        )
      }
    >
      {reason ? (
        <>
          <Chosen title={REASON_WORDING[reason][language]} onChange={repick} />
          <RemarkFields form={form} reason={reason} stop={stop} />
        </>
      ) : (
        <ReasonPicker stop={stop} onPick={pick} />
      )}
      {/* Mounted from the start, since it is what restores a form that the camera interrupted. */}
      <View className={clsx('gap-3', !reason && 'hidden')}>
        <PhotoField
          form={form}
          name="photoFileIds"
          label={t('reservations.photos')}
          limit={photosLeft(consignment.reservationEntries)}
        />
        <Banner icon="lock" message={t('reservations.permanent')} />
      </View>
      <DiscardGuard isDirty={isUnsaved} />
    </Screen>
  );
}

export function AddReservation({ route }: ScreenProps<'AddReservation'>) {
  const { consignmentId, raisedBy } = route.params;
  const consignment = useAppSelector((state) => selectConsignment(state, consignmentId));
  return consignment && <ReservationSteps consignment={consignment} signer={raisedBy} />;
}
