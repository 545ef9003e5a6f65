import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common/Button';
import { ButtonRow } from '@/component/common/ButtonRow';
import { ConfirmDialog } from '@/component/common/ConfirmDialog';
import { Section } from '@/component/common/Section';
import { Text } from '@/component/common/Text';
import { useAttempt } from '@/component/common/useAttempt';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/sessionSlice';
import { saveSignature } from '@/store/sessionThunks';
import { SignatureImage } from './SignatureImage';

export function SavedSignatureSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const fileId = useAppSelector(selectUser)?.savedSignatureFileId;
  const [isDialogOpen, setDialogOpen] = useState(false);

  const draw = () => navigation.navigate('SavedSignature');
  const deleteSignature = () => attempt(() => dispatch(saveSignature(null)).unwrap());

  return (
    <Section title={t('signature.saved.title')}>
      {fileId ? (
        <>
          <SignatureImage fileId={fileId} label={t('signature.saved.title')} />
          <ButtonRow>
            <Button icon="pen" label={t('signature.saved.replace')} onPress={draw} />
            <Button
              variant="danger"
              icon="trash"
              label={t('common.delete')}
              onPress={() => setDialogOpen(true)}
            />
          </ButtonRow>
        </>
      ) : (
        <>
          <Text color="soft">{t('signature.saved.purpose')}</Text>
          <Button icon="signature" label={t('signature.saved.draw')} onPress={draw} />
        </>
      )}
      {isDialogOpen && (
        <ConfirmDialog
          icon="trash"
          tone="stop"
          title={t('signature.saved.deleteTitle')}
          message={t('signature.saved.deleteMessage')}
          onClose={() => setDialogOpen(false)}
          confirmLabel={t('common.delete')}
          onConfirm={deleteSignature}
        />
      )}
    </Section>
  );
}
