import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common/Button';
import { Screen } from '@/component/common/Screen';
import { TabHeader } from '@/component/common/TabHeader';
import { SyncBadge } from '@/component/outbox/SyncBadge';
import { ExpenseList } from './ExpenseList';
import { ExpensesFallback } from './ExpensesFallback';
import { useExpenses } from './useExpenses';

export function Expenses() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { value: expenses, failure, retry } = useExpenses();

  return (
    <Screen
      scroll={false}
      header={<TabHeader title={t('common.tabs.expenses')} right={<SyncBadge />} />}
      footer={
        <Button
          variant="primary"
          icon="plus"
          label={t('expenses.add')}
          onPress={() => navigation.navigate('ExpenseForm')}
        />
      }
    >
      {expenses ? (
        <ExpenseList expenses={expenses} />
      ) : (
        <ExpensesFallback failure={failure} onRetry={retry} />
      )}
    </Screen>
  );
}
