import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationAccess, Locator } from './device';

// The library's two intervals combine as "and", so it reports every fix and the sampler chooses.
const EVERY_FIX: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

async function accessOf(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (permission.status === 'undetermined') return 'undetermined';
  // Asked before `granted`, since iOS reports a denial to every app while services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  if (!permission.granted) return 'denied';
  const { android, ios } = permission;
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

export const location: Locator = {
  access: async () => accessOf(await Location.getForegroundPermissionsAsync()),

  async requestAccess() {
    const permission = await Location.requestForegroundPermissionsAsync();
    const access = await accessOf(permission);
    if (access !== 'servicesOff' || Platform.OS !== 'android') return access;
    // Android can turn location on from a dialog, which rejects when it is declined.
    return Location.enableNetworkProviderAsync().then(
      () => accessOf(permission),
      () => access,
    );
  },

  async watch(onFix, onError) {
    const watcher = await Location.watchPositionAsync(
      EVERY_FIX,
      ({ coords: { latitude, longitude, accuracy }, timestamp }) => {
        // iOS marks an invalid fix with a negative accuracy.
        if (accuracy === null || accuracy < 0) return;
        onFix({
          lat: latitude,
          lng: longitude,
          accuracyM: accuracy,
          takenAt: Math.floor(timestamp),
        });
      },
      onError,
    );
    return () => watcher.remove();
  },
};
