import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { location } from './location';

jest.mock('expo-location');
const library = jest.mocked(Location);

const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };

describe('access', () => {
  test.each([
    ['undetermined', { status: 'undetermined', granted: false }, true],
    ['granted', GRANTED, true],
    ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }, true],
    ['approximate', { ...GRANTED, ios: { accuracy: 'reduced' } }, true],
    ['denied', DENIED, true],
    ['servicesOff', DENIED, false],
  ])('is %s for %j with services enabled: %s', async (expected, permission, hasServices) => {
    library.getForegroundPermissionsAsync.mockResolvedValue(permission);
    library.hasServicesEnabledAsync.mockResolvedValue(hasServices);
    expect(await location.access()).toBe(expected);
  });
});

describe('requestAccess', () => {
  beforeEach(() => void library.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED));

  test('requests the foreground permission only', async () => {
    library.hasServicesEnabledAsync.mockResolvedValue(true);
    expect(await location.requestAccess()).toBe('granted');
    expect(library.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  describe('with location services off and the dialog to enable them declined', () => {
    beforeEach(() => {
      library.hasServicesEnabledAsync.mockResolvedValue(false);
      library.enableNetworkProviderAsync.mockRejectedValue(new Error('Declined'));
    });

    test('resolves to servicesOff', async () => {
      expect(await location.requestAccess()).toBe('servicesOff');
    });

    test('opens that dialog on Android only', async () => {
      await location.requestAccess();
      const expectedCallCount = Platform.OS === 'android' ? 1 : 0;
      expect(library.enableNetworkProviderAsync).toHaveBeenCalledTimes(expectedCallCount);
    });
  });
});

describe('watch', () => {
  async function startWatching() {
    const subscription = { remove: jest.fn() };
    const onFix = jest.fn();
    library.watchPositionAsync.mockResolvedValue(subscription);
    const stopWatching = await location.watch(onFix, jest.fn());
    const [options, emitLocation] = library.watchPositionAsync.mock.lastCall;
    return { subscription, onFix, stopWatching, options, emitLocation };
  }

  test('sets no distance filter, so that a parked truck still reports', async () => {
    expect((await startWatching()).options.distanceInterval).toBe(0);
  });

  test('converts a location to a fix with an integer timestamp', async () => {
    const { onFix, emitLocation } = await startWatching();
    emitLocation({ coords: { latitude: 39.98, longitude: 0, accuracy: 6 }, timestamp: 1000.7 });
    expect(onFix).toHaveBeenCalledWith({ lat: 39.98, lng: 0, accuracyM: 6, takenAt: 1000 });
  });

  test.each([null, -1])('drops a location with accuracy %s', async (accuracy) => {
    const { onFix, emitLocation } = await startWatching();
    emitLocation({ coords: { latitude: 39.98, longitude: 0, accuracy }, timestamp: 1000 });
    expect(onFix).not.toHaveBeenCalled();
  });

  test('returns a function that removes the subscription', async () => {
    const { subscription, stopWatching } = await startWatching();
    stopWatching();
    expect(subscription.remove).toHaveBeenCalled();
  });
});
