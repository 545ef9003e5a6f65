import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { expenseTypeSchema, type ExpenseType } from '@arriero/core/expenses/expense';
import { Text } from '@/component/common/Text';
import { colors } from '@/utils/colors';

const font = { color: colors.ink, fontFamily: 'Inter_700Bold', fontSize: 18 };

const styles = StyleSheet.create({
  picker: { ...font, minHeight: 56, backgroundColor: colors.white },
  iosWheel: { ...font, height: 132 },
  androidItem: { ...font, backgroundColor: colors.white },
});

interface Props {
  value: ExpenseType;
  onChange: (type: ExpenseType) => void;
}

export function ExpenseTypeField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const label = t('expenses.type');

  return (
    <View className="overflow-hidden rounded-2xl border-2 border-line px-3.5 pt-1.5">
      <Text aria-hidden size="small" color="soft">
        {label}
      </Text>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(type) => onChange(type)}
        dropdownIconColor={colors.ink}
        style={styles.picker}
        itemStyle={styles.iosWheel}
      >
        {expenseTypeSchema.options.map((type) => (
          <Picker.Item
            key={type}
            value={type}
            label={t(`expenses.types.${type}`)}
            style={styles.androidItem}
          />
        ))}
      </Picker>
    </View>
  );
}
