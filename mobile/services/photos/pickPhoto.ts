import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

/** Shows the system's prompt the first time. The library needs no permission. */
export const mayUseCamera = async (): Promise<boolean> =>
  (await requestCameraPermissionsAsync()).granted;

/** The address of the photo at its full size; null if the user backs out. */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: ['images'] });
  return assets?.[0]?.uri ?? null;
}

/** The photo that was being picked when Android ended the app, if there was one. */
export async function interruptedPhoto(): Promise<string | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
}
