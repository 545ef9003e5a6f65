import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/component/common/Button';
import { RoundButton } from '@/component/common/RoundButton';
import { Screen } from '@/component/common/Screen';
import { Text } from '@/component/common/Text';
import { PadCanvas } from './PadCanvas';
import type { Pad } from './usePad';

interface Props {
  title: string;
  pad: Pad;
  /** Above the canvas, where the keyboard never covers them. */
  fields?: ReactNode;
  belowCanvas?: ReactNode;
  /** Buttons beside Clear and Confirm. */
  actions?: ReactNode;
  isBusy?: boolean;
  onConfirm: () => Promise<unknown>;
  /** What is being signed. */
  children: ReactNode;
}

/** Laid out for landscape. A tablet may refuse to turn, so it also works upright. */
export function PadScreen({
  title,
  pad,
  fields,
  belowCanvas,
  actions,
  isBusy,
  onConfirm,
  children,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const isWide = width > height;

  return (
    <Screen scroll={false}>
      <View className={clsx('flex-1 gap-2 overflow-hidden px-2 pt-2', isWide && 'flex-row')}>
        <View className="flex-[2] gap-1.5">
          <View className="flex-row items-center gap-2">
            <RoundButton icon="xmark" label={t('common.close')} onPress={navigation.goBack} />
            <Text role="heading" size="lead" weight="heavy" className="flex-1">
              {title}
            </Text>
          </View>
          {children}
        </View>
        <View className="flex-[3] gap-2">
          {fields}
          <PadCanvas pad={pad} />
          {belowCanvas}
        </View>
      </View>
      <View className={clsx('gap-2 p-2', isWide && 'flex-row')}>
        <View className={clsx('flex-row gap-2', isWide && 'w-[52%]')}>{actions}</View>
        <View className={clsx('flex-row gap-2', isWide && 'flex-1')}>
          <Button label={t('signature.clear')} onPress={pad.clear} className="min-w-24" />
          <Button
            variant="primary"
            icon="check"
            label={t('signature.confirm')}
            busy={isBusy}
            onPress={onConfirm}
            className="flex-1"
          />
        </View>
      </View>
    </Screen>
  );
}
