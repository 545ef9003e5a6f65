import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/component/common/Button';
import { ButtonRow } from '@/component/common/ButtonRow';
import { Icon } from '@/component/common/Icon';
import { QrCode } from '@/component/common/QrCode';
import { Screen } from '@/component/common/Screen';
import { Text } from '@/component/common/Text';
import { SharePdfButton } from '@/component/documents/SharePdfButton';
import { useFormat } from '@/i18n/useFormat';
import { selectConsignment, selectNotice } from '@/store/consignmentsSlice';
import { useAppSelector } from '@/store/hooks';
import { selectPendingOf } from '@/store/syncSlice';
import { dotted } from '@/utils/dotted';
import { SendingState } from './SendingState';

/** Fractions of the window height, so that a small phone shows the QR code without scrolling. */
const CHECK_MARK_RATIO = 0.1;
const QR_CODE_RATIO = 0.22;

export function Delivered({ route, navigation }: ScreenProps<'Delivered'>) {
  const { consignmentId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { height } = useWindowDimensions();
  const consignment = useAppSelector((state) => selectConsignment(state, consignmentId));
  const notice = useAppSelector((state) => selectNotice(state, consignmentId));
  const pending = useAppSelector((state) => selectPendingOf(state, consignmentId));

  // The office or another phone got there first. The detail says which.
  const wasOvertaken = consignment?.status !== 'delivered' || notice === 'deliveredElsewhere';
  useEffect(() => {
    if (wasOvertaken) navigation.popTo('ConsignmentDetail', { consignmentId });
  }, [wasOvertaken, navigation, consignmentId]);
  if (wasOvertaken) return null;

  const { number, unloadTown, timeline, copyUrl } = consignment;
  const time = timeline.delivered && format.time(timeline.delivered);
  return (
    <Screen
      footer={
        <>
          <ButtonRow>
            <Button
              label={t('documents.view')}
              onPress={() => navigation.navigate('NoteViewer', { consignmentId })}
            />
            <SharePdfButton consignment={consignment} />
          </ButtonRow>
          <Button
            variant="primary"
            label={t('delivery.backToList')}
            onPress={navigation.popToTop}
          />
        </>
      }
    >
      <View className="grow items-center justify-end gap-2 pt-1">
        <Icon name="circle-check" size={Math.round(height * CHECK_MARK_RATIO)} color="ok" />
        <Text role="heading" size="display" weight="heavy">
          {t('common.status.delivered')}
        </Text>
        <Text className="text-center">{dotted(number, unloadTown, time)}</Text>
      </View>
      <SendingState consignmentId={consignmentId} />
      <View className="grow">
        {copyUrl ? (
          <>
            <QrCode
              value={copyUrl}
              label={t('documents.copyCode')}
              size={Math.round(height * QR_CODE_RATIO)}
            />
            <Text size="small" color="soft" className="text-center">
              {t('delivery.copyHint')}
              {pending ? `\n${t('delivery.copyPending')}` : null}
            </Text>
          </>
        ) : null}
      </View>
    </Screen>
  );
}
