import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ExpenseType } from '@arriero/core/expenses/expense';
import { Card } from '@/component/common/Card';
import { Icon, type IconName } from '@/component/common/Icon';
import { Tag, type TagLook } from '@/component/common/Tag';
import { Text } from '@/component/common/Text';
import { Touchable } from '@/component/common/Touchable';
import { useFormat } from '@/i18n/useFormat';
import type { StoredExpense } from '@/services/database/expenses';
import { useAppSelector } from '@/store/hooks';
import { selectPendingOf } from '@/store/syncSlice';
import { dotted } from '@/utils/dotted';

const TYPE_ICONS: Record<ExpenseType, IconName> = {
  fuel: 'gas-pump',
  toll: 'road',
  meal: 'utensils',
};

const STATUS_TAGS: Record<StoredExpense['status'] | 'refused', TagLook> = {
  pending: { icon: 'cloud-arrow-up', tone: 'ink' },
  synced: { icon: 'check', tone: 'ok' },
  refused: { icon: 'triangle-exclamation', tone: 'stop' },
};

export function ExpenseCard({ expense }: { expense: StoredExpense }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isRefused = useAppSelector((state) => Boolean(selectPendingOf(state, expense.id)?.refusal));
  const status = isRefused ? 'refused' : expense.status;
  const litres = expense.litres !== null && `${format.number(expense.litres)}\u00A0L`;

  return (
    <Touchable onPress={() => navigation.navigate('ExpenseForm', { expenseId: expense.id })}>
      <Card>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="flex-row items-center gap-2.5">
            <Icon name={TYPE_ICONS[expense.type]} />
            <Text weight="bold">{t(`expenses.types.${expense.type}`)}</Text>
          </View>
          <Text size="title" weight="heavy">
            {format.money(expense.amountCents)}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text color="soft">{dotted(format.shortDate(expense.date), litres)}</Text>
          <Tag label={t(`expenses.status.${status}`)} {...STATUS_TAGS[status]} />
        </View>
      </Card>
    </Touchable>
  );
}
