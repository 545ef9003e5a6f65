import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

interface Props {
  title: string;
  /** A round button. */
  right?: ReactNode;
}

/** The top of a screen that was opened from another. */
export function Header({ title, right }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <RoundButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      <Text role="heading" size="title" weight="heavy" className="flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-14">{right}</View>
    </View>
  );
}
