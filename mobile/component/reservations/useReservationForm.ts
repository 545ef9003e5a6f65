import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { Consignment } from '@arriero/core/consignment/consignment';
import {
  FAILED_DELIVERY_REASONS,
  remarkSchema,
  type ReservationReason,
} from '@arriero/core/consignment/reservation';
import type { SignerRole } from '@arriero/core/consignment/signature';
import { findReceipt } from '@arriero/core/consignment/status';
import type { ScreenProps } from '@/app/routes';
import { useRecordStep } from '@/component/consignments/useRecordStep';
import { useAppDispatch } from '@/store/hooks';
import { addReservation } from '@/store/signingThunks';
import { useSchemaForm } from '@/utils/useSchemaForm';
import { withUnit } from './foundValues';
import { isConsigneeUnavailable } from './reasonTopics';

/** `signer` is who had the pad open, when the reservation is raised from there. */
export function useReservationForm(consignment: Consignment, signer?: SignerRole) {
  const navigation = useNavigation<ScreenProps<'AddReservation'>['navigation']>();
  const dispatch = useAppDispatch();
  const record = useRecordStep();
  const [isSaved, setSaved] = useState(false);
  const [isRepicking, setRepicking] = useState(false);
  const form = useSchemaForm(remarkSchema, {
    raisedBy: signer ?? 'driver',
    foundValue: '',
    text: '',
    photoFileIds: [],
  });
  const reason = useWatch({ control: form.control, name: 'reason' });

  function pick(picked: ReservationReason) {
    if (picked !== reason) form.setValue('foundValue', '');
    if (isConsigneeUnavailable(picked)) form.setValue('raisedBy', 'driver');
    form.setValue('reason', picked);
    form.clearErrors();
    setRepicking(false);
  }

  const save = form.handleSubmit(async (remark) =>
    setSaved(await record(dispatch(addReservation({ consignment, remark: withUnit(remark) })))),
  );

  const openNextScreen = useEffectEvent(() => {
    const consignmentId = consignment.id;
    // A form restored after the app was killed has no pad below it in the stack.
    const isPadOpen = navigation.getState().routes.some(({ name }) => name === 'SignaturePad');
    if (isPadOpen) navigation.goBack();
    else if (findReceipt(consignment) && !FAILED_DELIVERY_REASONS.includes(reason))
      navigation.replace('SignaturePad', { consignmentId, role: 'consignee' });
    else navigation.popTo('ConsignmentDetail', { consignmentId });
  });
  useEffect(() => {
    if (isSaved) openNextScreen();
  }, [isSaved]);

  return {
    form,
    reason: isRepicking ? undefined : reason,
    isUnsaved: form.formState.isDirty && !isSaved,
    pick,
    repick: () => setRepicking(true),
    save,
  };
}
export type ReservationForm = ReturnType<typeof useReservationForm>['form'];
