import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Props {
  isDirty: boolean;
  onDiscard?: () => void;
}

/** Asks before a screen with unsaved input is left, by any button or gesture. */
export function DiscardGuard({ isDirty, onDiscard }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;

  const stay = () => setLeaving(null);
  const leave = () => {
    setLeaving(null);
    onDiscard?.();
    navigation.dispatch(leaving);
  };

  return (
    <Dialog
      icon="pen"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      onClose={stay}
      actions={
        <>
          <Button variant="danger" label={t('common.discard.leave')} onPress={leave} />
          <Button variant="primary" label={t('common.discard.stay')} onPress={stay} />
        </>
      }
    />
  );
}
