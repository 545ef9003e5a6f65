import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { Tag } from '@/component/common/Tag';
import { Text } from '@/component/common/Text';
import { NavigateButton } from '@/component/navigation/NavigateButton';
import { useFormat } from '@/i18n/useFormat';
import { selectNotice } from '@/store/consignmentsSlice';
import { useAppSelector } from '@/store/hooks';
import { dueDate } from './agenda';
import { ConsignmentCard } from './ConsignmentCard';

interface Props {
  consignment: Consignment;
  today: string;
  /** The first of the day's work, whose button is the screen's main action. */
  isNext: boolean;
}

export const WorkCard = memo(function WorkCard({ consignment, today, isNext }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const notice = useAppSelector((state) => selectNotice(state, consignment.id));
  const due = dueDate(consignment);

  return (
    <ConsignmentCard
      consignment={consignment}
      onOpen={() => navigation.navigate('ConsignmentDetail', { consignmentId: consignment.id })}
      action={
        consignment.status !== 'draft' && (
          <NavigateButton consignment={consignment} primary={isNext} />
        )
      }
    >
      {(notice || due !== today) && (
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-0.5">
          {notice && <Tag icon="bell" tone="news" label={t(`consignments.news.${notice}`)} />}
          {due < today && <Tag icon="clock" tone="stop" label={t('consignments.late')} />}
          {due !== today && (
            <Text size="small" weight="bold">
              {format.day(due)}
            </Text>
          )}
        </View>
      )}
    </ConsignmentCard>
  );
});
