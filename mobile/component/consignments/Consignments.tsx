import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '@/component/common/RoundButton';
import { Screen } from '@/component/common/Screen';
import { TabHeader } from '@/component/common/TabHeader';
import { TopTab } from '@/component/common/TopTab';
import { SyncBadge } from '@/component/outbox/SyncBadge';
import { useFormat } from '@/i18n/useFormat';
import { selectOpenConsignments } from '@/store/consignmentsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { sendNow } from '@/store/syncSlice';
import { useToday } from '@/utils/useNow';
import { HistoryList } from './HistoryList';
import { InProgressList } from './InProgressList';

export function Consignments() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const today = useToday();
  const openCount = useAppSelector((state) => selectOpenConsignments(state).length);
  const [showsHistory, setShowsHistory] = useState(false);

  const refresh = (
    <RoundButton
      icon="rotate-right"
      label={t('consignments.refresh')}
      onPress={() => dispatch(sendNow())}
    />
  );

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          title={t('common.tabs.consignments')}
          subtitle={format.day(today)}
          right={<SyncBadge whenClear={refresh} />}
        />
      }
    >
      <View role="tablist" className="flex-row">
        <TopTab
          label={t('consignments.inProgress')}
          count={openCount}
          selected={!showsHistory}
          onPress={() => setShowsHistory(false)}
        />
        <TopTab
          label={t('consignments.history')}
          selected={showsHistory}
          onPress={() => setShowsHistory(true)}
        />
      </View>
      {showsHistory ? <HistoryList /> : <InProgressList today={today} />}
    </Screen>
  );
}
