import type { Place } from '../consignment/places';

export type PhoneSystem = 'android' | 'ios';
export type NavigatorApp = 'google' | 'apple' | 'waze' | 'sygic' | 'geo';

/** What a driver can choose from. The first is the phone's own. */
export const NAVIGATOR_APPS: Record<PhoneSystem, [NavigatorApp, ...NavigatorApp[]]> = {
  android: ['google', 'waze', 'sygic', 'geo'],
  ios: ['apple', 'google', 'waze', 'sygic'],
};

export interface Point {
  lat: number;
  lng: number;
}

/** Zero is a coordinate like any other: the Greenwich meridian crosses Castellón. */
export const pointOf = ({ lat, lng }: Pick<Place, 'lat' | 'lng'>): Point | null =>
  lat === null || lng === null ? null : { lat, lng };

// The https links open their app when it is installed, and its web page when it is not.
const LINKS: Record<NavigatorApp, (lat: string, lng: string) => string> = {
  google: (lat, lng) =>
    `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=driving&dir_action=navigate`,
  apple: (lat, lng) => `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`,
  waze: (lat, lng) => `https://waze.com/ul?ll=${lat}%2C${lng}&navigate=yes`,
  sygic: (lat, lng) => `com.sygic.aura://coordinate%7C${lng}%7C${lat}%7Cdrive`,
  geo: (lat, lng) => `geo:${lat},${lng}?q=${lat},${lng}`,
};

/** To a tenth of a metre, with a decimal point in every locale and never an exponent. */
const degrees = (value: number) => String(Number(value.toFixed(6)));

export const directionsLink = (app: NavigatorApp, { lat, lng }: Point): string =>
  LINKS[app](degrees(lat), degrees(lng));

/** For when the chosen app is not on the phone: any browser opens it. */
export const webDirectionsLink = (destination: Point): string =>
  directionsLink('google', destination);
