import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  isDirty: boolean;
  onDiscard?: () => void;
}

/** Asks before a screen with unsaved input is left, by any button or gesture. */
export function DiscardGuard({ isDirty, onDiscard }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const discardChanges = () => {
    onDiscard?.();
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmDialog
      icon="pen"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      onClose={() => setBlockedAction(null)}
      confirmLabel={t('common.discard.leave')}
      cancelLabel={t('common.discard.stay')}
      onConfirm={discardChanges}
    />
  );
}
