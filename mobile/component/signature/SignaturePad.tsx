import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { User } from '@arriero/core/accounts/account';
import type { Consignment } from '@arriero/core/consignment/consignment';
import type { SignerRole } from '@arriero/core/consignment/signature';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/component/common/Button';
import { DiscardGuard } from '@/component/common/DiscardGuard';
import { WholeNote } from '@/component/documents/WholeNote';
import { selectConsignment } from '@/store/consignmentsSlice';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/sessionSlice';
import { NoteChanged } from './NoteChanged';
import { PadScreen } from './PadScreen';
import { SignedSummary } from './SignedSummary';
import { SignerFields } from './SignerFields';
import { useCloseWhenSignerUnavailable } from './useCloseWhenSignerUnavailable';
import { useLandscape } from './useLandscape';
import { useSigning } from './useSigning';

interface Props {
  consignment: Consignment;
  role: SignerRole;
  driver: User;
}

function SignatureBox({ consignment, role, driver }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isReading, setReading] = useState(false);
  const { form, pad, isBusy, isUnsaved, signDrawn, signSaved } = useSigning(
    consignment,
    role,
    driver,
  );
  useCloseWhenSignerUnavailable(consignment);
  const addReservation = () =>
    navigation.navigate('AddReservation', { consignmentId: consignment.id, raisedBy: role });

  return (
    <>
      <PadScreen
        title={t(`common.signatureOf.${role}`)}
        pad={pad}
        isBusy={isBusy}
        onConfirm={signDrawn}
        fields={<SignerFields form={form} consignment={consignment} role={role} />}
        belowCanvas={
          signSaved && (
            <Button
              icon="signature"
              label={t('signature.useSaved')}
              busy={isBusy}
              onPress={signSaved}
            />
          )
        }
        actions={
          <>
            <Button
              label={t('signature.readNote')}
              onPress={() => setReading(true)}
              className="flex-1"
            />
            <Button label={t('reservations.add')} onPress={addReservation} className="flex-1" />
          </>
        }
      >
        <ScrollView persistentScrollbar contentContainerClassName="px-1">
          <SignedSummary consignment={consignment} />
        </ScrollView>
      </PadScreen>
      {isReading ? <WholeNote consignment={consignment} onClose={() => setReading(false)} /> : null}
      <NoteChanged consignment={consignment} canInterrupt={!isBusy} />
      <DiscardGuard isDirty={isUnsaved} />
    </>
  );
}

export function SignaturePad({ route }: ScreenProps<'SignaturePad'>) {
  const { consignmentId, role } = route.params;
  const consignment = useAppSelector((state) => selectConsignment(state, consignmentId));
  const driver = useAppSelector(selectUser);
  useLandscape();
  if (!consignment || !driver) return null;
  return <SignatureBox key={role} consignment={consignment} role={role} driver={driver} />;
}
