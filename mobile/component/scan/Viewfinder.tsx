import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/component/common/Button';
import { RoundButton } from '@/component/common/RoundButton';
import { Screen } from '@/component/common/Screen';
import { TabHeader } from '@/component/common/TabHeader';
import { Text } from '@/component/common/Text';
import { CameraUnavailable } from './CameraUnavailable';

interface Props {
  /** Receives the function that takes the picture, so that it can report that function's errors. */
  onCapture: (takePicture: () => Promise<string | null>) => Promise<void>;
  onChoosePhoto: () => void;
}

export function Viewfinder({ onCapture, onChoosePhoto }: Props) {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setTorchOn] = useState(false);

  async function takePicture() {
    const picture = await camera.current?.takePictureAsync();
    return picture?.uri ?? null;
  }

  if (cameraState === 'failed') {
    return <CameraUnavailable reason="failed" onChoosePhoto={onChoosePhoto} />;
  }

  const torchButton = (
    <RoundButton
      icon="bolt"
      variant={isTorchOn ? 'primary' : 'plain'}
      label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
      onPress={() => setTorchOn(!isTorchOn)}
    />
  );
  return (
    <Screen
      scroll={false}
      header={<TabHeader title={t('scan.title')} right={torchButton} />}
      footer={
        <View className="flex-row items-center gap-2">
          <RoundButton
            variant="outline"
            icon="image"
            label={t('scan.choosePhoto')}
            onPress={onChoosePhoto}
          />
          <Button
            variant="primary"
            icon="camera"
            label={t('scan.takePhoto')}
            busy={cameraState === 'starting'}
            onPress={() => onCapture(takePicture)}
            className="flex-1"
          />
        </View>
      }
    >
      <View className="mx-4 flex-1 overflow-hidden rounded-2xl bg-night p-4">
        <CameraView
          ref={camera}
          facing="back"
          enableTorch={isTorchOn}
          onCameraReady={() => setCameraState('ready')}
          onMountError={() => setCameraState('failed')}
          style={StyleSheet.absoluteFill}
        />
        <View className="flex-1 rounded-xl border-[3px] border-dashed border-brand" />
      </View>
      <Text size="small" color="soft" className="px-4 py-2 text-center">
        {t('scan.framingHint')}
      </Text>
    </Screen>
  );
}
