import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import type { Advance, NextAction } from '@arriero/core/consignment/status';
import { Button } from '@/component/common/Button';
import { ButtonRow } from '@/component/common/ButtonRow';
import type { IconName } from '@/component/common/Icon';
import { SharePdfButton } from '@/component/documents/SharePdfButton';
import { advanceTo } from '@/store/consignmentsSlice';
import { useAppDispatch } from '@/store/hooks';
import { useRecordStep } from './useRecordStep';

const ICONS: Record<Advance, IconName> = {
  assigned: 'pen',
  loading: 'dolly',
  in_transit: 'truck',
  delivered: 'check',
};

interface Props {
  consignment: Consignment;
  next: NextAction | null;
}

/** The next step, at the thumb. Once there is none, the note itself. */
export function DetailActions({ consignment, next }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const record = useRecordStep();
  const { id: consignmentId, status } = consignment;

  function advance(to: Advance) {
    if (to === 'assigned') return navigate('DraftForm', { consignmentId });
    if (to === 'delivered') return navigate('ConfirmDelivery', { consignmentId });
    return record(dispatch(advanceTo({ consignment, status: to })));
  }

  if (!next) {
    return (
      <>
        <SharePdfButton consignment={consignment} />
        <Button
          variant="primary"
          icon="file-lines"
          label={t('detail.viewNote')}
          onPress={() => navigate('NoteViewer', { consignmentId })}
        />
      </>
    );
  }
  return (
    <>
      {status !== 'draft' && (
        <ButtonRow>
          <Button
            label={t('detail.addReservation')}
            onPress={() => navigate('AddReservation', { consignmentId })}
          />
          {/* Too early, but tappable: the refusal names what is missing. */}
          {status === 'loading' && next.kind === 'sign' && (
            <Button label={t('detail.advance.in_transit')} onPress={() => advance('in_transit')} />
          )}
        </ButtonRow>
      )}
      {next.kind === 'sign' ? (
        <Button
          variant="primary"
          icon="signature"
          label={t(`common.signatureOf.${next.role}`)}
          onPress={() => navigate('SignaturePad', { consignmentId, role: next.role })}
        />
      ) : (
        <Button
          variant="primary"
          icon={ICONS[next.to]}
          label={t(`detail.advance.${next.to}`)}
          onPress={() => advance(next.to)}
        />
      )}
    </>
  );
}
