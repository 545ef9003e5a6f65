import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { Dialog } from '@/component/common/Dialog';

interface Props {
  consignment: Consignment;
  /** False while the signature is being saved. */
  canInterrupt: boolean;
}

/** Nobody signs, unawares, a note that the office edited or cancelled while they were reading. */
export function NoteChanged({ consignment, canInterrupt }: Props) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [seen, setSeen] = useState(consignment);
  const { revision, status } = consignment;
  const hasChanged = revision !== seen.revision || status !== seen.status;
  if (!hasChanged || !isFocused || !canInterrupt) return null;

  const change = status === 'cancelled' ? 'cancelled' : 'changed';
  return (
    <Dialog
      icon="triangle-exclamation"
      title={t(`signature.${change}.title`)}
      message={t(`signature.${change}.message`)}
      onClose={() => setSeen(consignment)}
    />
  );
}
