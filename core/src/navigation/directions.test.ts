import fc from 'fast-check';
import { expect, test } from 'vitest';
import { directionsLink, pointOf } from './directions';

const ALZIRA = { lat: 39.1511, lng: -0.4347 };

test.each([
  [
    'google',
    'https://www.google.com/maps/dir/?api=1&destination=39.1511%2C-0.4347&travelmode=driving&dir_action=navigate',
  ],
  ['apple', 'https://maps.apple.com/?daddr=39.1511,-0.4347&dirflg=d'],
  ['waze', 'https://waze.com/ul?ll=39.1511%2C-0.4347&navigate=yes'],
  ['geo', 'geo:39.1511,-0.4347?q=39.1511,-0.4347'],
] as const)('the %s link has the form that its maker documents', (app, link) => {
  expect(directionsLink(app, ALZIRA)).toBe(link);
});

test('Sygic takes the longitude first', () => {
  expect(decodeURIComponent(directionsLink('sygic', ALZIRA))).toBe(
    'com.sygic.aura://coordinate|-0.4347|39.1511|drive',
  );
});

test('a place on the Greenwich meridian has coordinates, and one with half a pair has none', () => {
  expect(pointOf({ lat: 39.98, lng: 0 })).toEqual({ lat: 39.98, lng: 0 });
  expect(pointOf({ lat: 39.98, lng: null })).toBeNull();
  expect(directionsLink('apple', { lat: 39.98, lng: -1e-7 })).toContain('daddr=39.98,0&');
});

test('any point is written as plain decimals that lead back to it', () => {
  const within = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(within(90), within(180), (lat, lng) => {
      const [, writtenLat, writtenLng] = /^geo:(-?[\d.]+),(-?[\d.]+)\?/.exec(
        directionsLink('geo', { lat, lng }),
      )!;
      expect(Number(writtenLat)).toBeCloseTo(lat, 5);
      expect(Number(writtenLng)).toBeCloseTo(lng, 5);
    }),
    { seed: 12 },
  );
});
