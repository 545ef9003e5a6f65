import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common/Button';
import { EmptyState } from '@/component/common/EmptyState';
import { Screen } from '@/component/common/Screen';
import { TabHeader } from '@/component/common/TabHeader';
import { useDevice } from '@/context/DeviceContext';

interface Props {
  reason: 'denied' | 'failed';
  onChoosePhoto: () => void;
}

export function CameraUnavailable({ reason, onChoosePhoto }: Props) {
  const { t } = useTranslation();
  const { links } = useDevice();

  return (
    <Screen
      header={<TabHeader title={t('scan.title')} />}
      footer={
        <>
          {reason === 'denied' && (
            <Button icon="gear" label={t('common.openSettings')} onPress={links.openSettings} />
          )}
          <Button
            variant="primary"
            icon="image"
            label={t('scan.choosePhoto')}
            onPress={onChoosePhoto}
          />
        </>
      }
    >
      <EmptyState
        icon="camera"
        title={t(`scan.camera.${reason}.title`)}
        message={t(`scan.camera.${reason}.message`)}
      />
    </Screen>
  );
}
