import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { expensesByMonth } from '@arriero/core/expenses/months';
import { EmptyState } from '@/component/common/EmptyState';
import { Text } from '@/component/common/Text';
import { usePending } from '@/component/common/usePending';
import { SyncBanners } from '@/component/outbox/SyncBanners';
import { useFormat } from '@/i18n/useFormat';
import type { StoredExpense } from '@/services/database/expenses';
import { useAppDispatch } from '@/store/hooks';
import { sendNow } from '@/store/syncSlice';
import { ExpenseCard } from './ExpenseCard';

// NativeWind maps no class names onto SectionList.
const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: 16, paddingBottom: 8 };

function MonthHeader({ month, totalCents }: { month: string; totalCents: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const monthName = format.month(month);
  const total = format.money(totalCents);

  return (
    <View className="bg-white py-2">
      <View
        accessible
        role="heading"
        aria-label={t('expenses.monthTotal', { month: monthName, total })}
        className="flex-row flex-wrap items-center justify-between gap-x-2 rounded-2xl bg-tile px-4 py-3"
      >
        <Text weight="bold">{monthName}</Text>
        <Text size="title" weight="heavy">
          {total}
        </Text>
      </View>
    </View>
  );
}

export function ExpenseList({ expenses }: { expenses: StoredExpense[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isRefreshing, refreshList] = usePending(() => dispatch(sendNow()));
  const sections = expensesByMonth(expenses).map((group) => ({
    ...group,
    key: group.month,
    data: group.expenses,
  }));

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => (
        <MonthHeader month={section.month} totalCents={section.totalCents} />
      )}
      renderItem={({ item }) => (
        <View className="pb-2">
          <ExpenseCard expense={item} />
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-2">
          <SyncBanners />
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="receipt" title={t('expenses.empty')} message={t('expenses.emptyHint')} />
      }
      refreshing={isRefreshing}
      onRefresh={refreshList}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
