import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '@/component/common/Loading';
import { Screen } from '@/component/common/Screen';
import { TabHeader } from '@/component/common/TabHeader';
import { useAttempt } from '@/component/common/useAttempt';
import { pickPhoto } from '@/services/photos/pickPhoto';
import { useAppDispatch } from '@/store/hooks';
import { scanNote } from '@/store/scanThunks';
import { CameraUnavailable } from './CameraUnavailable';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';

export function Scan() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const isFocused = useIsFocused();
  const cameraAccess = useCameraAccess();
  const [isRecognizing, setRecognizing] = useState(false);

  /** `getPhotoUri` resolves to null when the driver cancels. */
  async function scanPhoto(getPhotoUri: () => Promise<string | null>) {
    await attempt(async () => {
      const photoUri = await getPhotoUri();
      if (!photoUri) return;
      setRecognizing(true);
      navigation.navigate('DraftForm', await dispatch(scanNote(photoUri)).unwrap());
    });
    setRecognizing(false);
  }
  const scanLibraryPhoto = () => scanPhoto(() => pickPhoto('library'));

  // A tab stays mounted out of focus, and the camera must not stay on with it.
  if (isRecognizing || cameraAccess === 'pending' || !isFocused) {
    return (
      <Screen header={<TabHeader title={t('scan.title')} />}>
        {isRecognizing && <Loading label={t('scan.recognizing')} />}
      </Screen>
    );
  }
  return cameraAccess === 'granted' ? (
    <Viewfinder onCapture={scanPhoto} onChoosePhoto={scanLibraryPhoto} />
  ) : (
    <CameraUnavailable reason="denied" onChoosePhoto={scanLibraryPhoto} />
  );
}
