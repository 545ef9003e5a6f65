import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { findReceipt, hasOpenRefusal, nextAction } from '@arriero/core/consignment/status';
import { Banner } from '@/component/common/Banner';
import { Button } from '@/component/common/Button';
import { Card } from '@/component/common/Card';
import { ConfirmDialog } from '@/component/common/ConfirmDialog';
import { Fact } from '@/component/common/Fact';
import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';
import { useAttempt } from '@/component/common/useAttempt';
import { SignatureImage } from '@/component/signature/SignatureImage';
import { SignedSummary } from '@/component/signature/SignedSummary';
import { useDevice } from '@/context/DeviceContext';
import { useFormat } from '@/i18n/useFormat';
import { selectConsignment } from '@/store/consignmentsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/sessionSlice';
import { deliver } from '@/store/signingThunks';
import { dotted } from '@/utils/dotted';

export function ConfirmDelivery({ route, navigation }: ScreenProps<'ConfirmDelivery'>) {
  const { consignmentId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { haptics } = useDevice();
  const consignment = useAppSelector((state) => selectConsignment(state, consignmentId));
  const driver = useAppSelector(selectUser);
  const [phase, setPhase] = useState<'asking' | 'printing' | 'done'>('asking');
  const [isRefusalDialogOpen, setRefusalDialogOpen] = useState(false);

  // Nothing can be added to the note, nor a second PDF begun, while the first is being made.
  usePreventRemove(phase === 'printing', () => {});
  useEffect(() => {
    if (phase !== 'done') return;
    haptics.tick();
    navigation.replace('Delivered', { consignmentId });
  }, [phase, haptics, navigation, consignmentId]);

  // A sync can cancel, redirect or deliver the consignment meanwhile. The detail screen says which.
  const canDeliver =
    consignment && driver && nextAction(consignment, driver.id)?.kind === 'advance';
  const shouldClose = phase === 'asking' && !canDeliver;
  useEffect(() => {
    if (shouldClose) navigation.popTo('ConsignmentDetail', { consignmentId });
  }, [shouldClose, navigation, consignmentId]);

  const signature = consignment && findReceipt(consignment);
  if (!signature) return null;

  async function confirmDelivery() {
    setPhase('printing');
    const isDone = await attempt(() => dispatch(deliver(consignmentId)).unwrap());
    setPhase(isDone ? 'done' : 'asking');
  }
  const signAgain = () => navigation.replace('SignaturePad', { consignmentId, role: 'consignee' });

  return (
    <Screen
      header={<Header title={t('delivery.title')} />}
      footer={
        <>
          <Button
            icon="signature"
            label={t('delivery.signAgain')}
            disabled={phase !== 'asking'}
            onPress={signAgain}
          />
          <Button
            variant="primary"
            icon="check"
            label={t('delivery.deliver')}
            busy={phase !== 'asking'}
            onPress={
              hasOpenRefusal(consignment) ? () => setRefusalDialogOpen(true) : confirmDelivery
            }
          />
        </>
      }
    >
      <SignatureImage fileId={signature.imageFileId} label={t('common.signatureOf.consignee')} />
      <Fact
        label={consignment.consignee.name}
        value={dotted(signature.signerName, signature.signerIdDoc)}
        detail={format.dateTime(signature.signedAt)}
      />
      <Card>
        <SignedSummary consignment={consignment} />
      </Card>
      <Banner icon="lock" message={t('delivery.final')} />
      {isRefusalDialogOpen && (
        <ConfirmDialog
          icon="ban"
          tone="stop"
          title={t('delivery.goodsRefused.title')}
          message={t('delivery.goodsRefused.message')}
          onClose={() => setRefusalDialogOpen(false)}
          confirmLabel={t('delivery.goodsRefused.confirm')}
          onConfirm={confirmDelivery}
        />
      )}
    </Screen>
  );
}
