import type { Fix } from '@arriero/core/location/fix';
import type { Device, LocationAccess } from '@arriero/mobile/services/device/device';

/** The world around a simulated phone, as the workbench or a test sets it. */
export interface Switches {
  coverage: boolean;
  foreground: boolean;
  storageFull: boolean;
  system: Device['system'];
  /** Whether links such as `waze:` and `geo:` find an app. */
  navigatorApps: boolean;
  /** Whether `tel:` links find an app. A tablet has none. */
  dialer: boolean;
  /** Without one, an Android build has no map. */
  mapKey: boolean;
  locationAccess: LocationAccess;
  /** What the system's location prompt is answered with. */
  locationAnswer: LocationAccess;
  /** Null while there is no GPS signal. */
  position: Omit<Fix, 'takenAt'> | null;
}

export const SWITCHES_KEY = 'switches';

export const INITIAL_SWITCHES: Switches = {
  coverage: true,
  foreground: true,
  storageFull: false,
  system: 'android',
  navigatorApps: true,
  dialer: true,
  mapKey: true,
  locationAccess: 'undetermined',
  locationAnswer: 'granted',
  position: { lat: 39.1511, lng: -0.4347, accuracyM: 8 },
};

export type Orientation = Parameters<Device['display']['lockOrientation']>[0];

/** What a simulated phone posts to the window that holds it. */
export type PhoneEvent =
  | { kind: 'launch' }
  | { kind: 'switches'; switches: Switches }
  | { kind: 'orientation'; orientation: Orientation }
  | { kind: 'link'; url: string }
  | { kind: 'gps'; on: boolean }
  | { kind: 'awake'; on: boolean }
  | { kind: 'haptic' };

/** What that window posts to the phone. */
export type PhoneCommand =
  { kind: 'flip'; changes: Partial<Switches> } | { kind: 'signIn'; values: string[] };
