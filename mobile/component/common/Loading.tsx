import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '@/utils/colors';
import { Text } from './Text';

export function Loading({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <View role="status" className="grow items-center justify-center gap-3 p-6">
      <ActivityIndicator aria-hidden size="large" color={colors.ink} />
      <Text color="soft" className="text-center">
        {label ?? t('common.loading')}
      </Text>
    </View>
  );
}
