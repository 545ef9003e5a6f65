import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Consignment } from '@arriero/core/consignment/consignment';
import {
  signatureInBox,
  signatureSchema,
  type SignerRole,
} from '@arriero/core/consignment/signature';
import { findReceipt, hasOpenRefusal, nextAction } from '@arriero/core/consignment/status';
import type { User } from '@arriero/core/accounts/account';
import type { ScreenProps } from '@/app/routes';
import { useAttempt } from '@/component/common/useAttempt';
import { useDevice } from '@/context/DeviceContext';
import { useAppDispatch } from '@/store/hooks';
import { sign, type SignatureImage } from '@/store/signingThunks';
import { useSchemaForm } from '@/utils/useSchemaForm';
import { usePad } from './usePad';

const signerSchema = signatureSchema.pick({ signerName: true, signerIdDoc: true });

export function useSigning(consignment: Consignment, role: SignerRole, driver: User) {
  const navigation = useNavigation<ScreenProps<'SignaturePad'>['navigation']>();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { haptics } = useDevice();
  const pad = usePad();
  const [isSigned, setSigned] = useState(false);

  const previousSignature =
    role === 'consignee' ? findReceipt(consignment) : signatureInBox(consignment, role, driver.id);
  const form = useSchemaForm(signerSchema, {
    signerName: previousSignature?.signerName ?? (role === 'driver' ? driver.name : ''),
    signerIdDoc: previousSignature?.signerIdDoc ?? '',
  });

  const signWith = (imageOf: () => Promise<SignatureImage | null>) =>
    form.handleSubmit((signer) =>
      attempt(async () => {
        const image = await imageOf();
        if (!image) return;
        await dispatch(sign({ shown: consignment, role, image, ...signer })).unwrap();
        haptics.tick();
        setSigned(true);
      }),
    );

  // The driver's own box and the delivery follow at once. Any other signer may be miles away.
  const openNextScreen = useEffectEvent(() => {
    const next = nextAction(consignment, driver.id);
    if (next?.kind === 'sign' && next.role === 'driver') navigation.setParams({ role: 'driver' });
    else if (next?.kind === 'advance' && next.to === 'delivered' && !hasOpenRefusal(consignment))
      navigation.replace('ConfirmDelivery', { consignmentId: consignment.id });
    else navigation.goBack();
  });
  useEffect(() => {
    if (isSigned) openNextScreen();
  }, [isSigned]);

  const savedFileId = role === 'driver' ? driver.savedSignatureFileId : null;
  const { isDirty, isSubmitting } = form.formState;
  return {
    form,
    pad,
    isBusy: isSubmitting || isSigned,
    isUnsaved: !isSigned && (isDirty || pad.ink === 'drawn'),
    signDrawn: signWith(() => pad.readPng().then((png) => png && { png })),
    signSaved: savedFileId ? signWith(async () => ({ fileId: savedFileId })) : null,
  };
}
export type SignerForm = ReturnType<typeof useSigning>['form'];
