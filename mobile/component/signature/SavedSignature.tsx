import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { DiscardGuard } from '@/component/common/DiscardGuard';
import { Text } from '@/component/common/Text';
import { useAttempt } from '@/component/common/useAttempt';
import { useDevice } from '@/context/DeviceContext';
import { useAppDispatch } from '@/store/hooks';
import { saveSignature } from '@/store/sessionThunks';
import { PadScreen } from './PadScreen';
import { useLandscape } from './useLandscape';
import { usePad } from './usePad';

export function SavedSignature({ navigation }: ScreenProps<'SavedSignature'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { haptics } = useDevice();
  const pad = usePad();
  const [isSaved, setSaved] = useState(false);
  useLandscape();
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const save = () =>
    attempt(async () => {
      const png = await pad.readPng();
      if (!png) return;
      await dispatch(saveSignature(png)).unwrap();
      haptics.tick();
      setSaved(true);
    });

  return (
    <PadScreen title={t('signature.saved.title')} pad={pad} onConfirm={save}>
      <ScrollView contentContainerClassName="gap-2 px-1">
        <Text weight="bold">{t('signature.saved.purpose')}</Text>
        <Text size="small" color="soft">
          {t('signature.saved.scope')}
        </Text>
      </ScrollView>
      <DiscardGuard isDirty={pad.ink === 'drawn' && !isSaved} />
    </PadScreen>
  );
}
