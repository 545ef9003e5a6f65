import Constants from 'expo-constants';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { AndroidDatePicker, IosDatePicker } from './datePickers';
import { createNativeDevice } from './nativeDevice';
import { TruckMap } from './TruckMap';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-haptics');
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('names the operating system', () => {
  expect(createNativeDevice().system).toBe(Platform.OS);
});

test("uses the operating system's date picker", () => {
  const expected = Platform.select({ ios: IosDatePicker, android: AndroidDatePicker });
  expect(createNativeDevice().views.DatePicker).toBe(expected);
});

test('has a map when the build has a Google Maps key', () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = true;
  expect(createNativeDevice().views.Map).toBe(TruckMap);
});

test('has a map on iOS only when the build has no Google Maps key', () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = false;
  expect(createNativeDevice().views.Map).toBe(Platform.select({ ios: TruckMap, android: null }));
});

test('links.open passes the address to the system', async () => {
  await createNativeDevice().links.open('geo:39.98,-0.03');
  expect(openURL).toHaveBeenCalledWith('geo:39.98,-0.03');
});

test('links.open rejects when no app handles the address', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No Activity found'));
  await expect(createNativeDevice().links.open('waze://')).rejects.toThrow('No Activity found');
});

test('haptics.tick plays the success feedback', () => {
  jest.mocked(notificationAsync).mockResolvedValue();
  createNativeDevice().haptics.tick();
  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
});
