import Constants from 'expo-constants';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import SignatureView from 'react-native-signature-canvas';
import { background } from './background';
import { AndroidDatePicker, IosDatePicker } from './datePickers';
import type { Device } from './device';
import { display } from './display';
import { files } from './files';
import { location } from './location';
import { PdfView } from './PdfView';
import { printer } from './printer';
import { recognizer } from './recognizer';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { signatureCanvasOn } from './signatureCanvas';
import { TruckMap } from './TruckMap';

export function createNativeDevice(): Device {
  const isIos = Platform.OS === 'ios';
  // Google's map crashes the app when it mounts with no key. Apple's needs none.
  const canShowMap = isIos || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return {
    system: isIos ? 'ios' : 'android',
    secrets,
    files,
    printer,
    sharing,
    location,
    links: { open: async (url) => void (await openURL(url)), openSettings },
    display,
    haptics: {
      tick: () => void notificationAsync(NotificationFeedbackType.Success).catch(console.warn),
    },
    background,
    recognizer,
    views: {
      SignatureCanvas: signatureCanvasOn(SignatureView),
      Map: canShowMap ? TruckMap : null,
      PdfView,
      DatePicker: isIos ? IosDatePicker : AndroidDatePicker,
    },
  };
}
