import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCoordinates, parseCoordinates } from './coordinates';

const ALZIRA = { lat: 39.1511, lng: -0.4347 };

test.each([
  '39.1511, -0.4347',
  '39.1511,-0.4347',
  ' (39.1511 −0.4347) ',
  '39,1511; -0,4347',
  '39,1511, -0,4347',
  '39,1511\t-0,4347',
  '39,1511° N, 0,4347° O',
  `39°09'03.96"N 0°26'04.92"W`,
  'https://www.google.com/maps/place/Alzira/@39.2,-0.5,13z/data=!4m6!3m5!8m2!3d39.1511!4d-0.4347!16z',
  'https://www.google.es/maps/place/B/@40,-3,9z/data=!1m6!8m2!3d40.4!4d-3.7!3m5!8m2!3d39.1511!4d-0.4347',
  'https://www.google.com/maps/search/39.1511,+-0.4347?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=39.1511%2C-0.4347',
  'https://www.google.com/maps/dir/40.4,-3.7/39.1511,-0.4347/@39.8,-2,8z',
  'maps.google.com/?ll=40.4,-3.7&q=39.1511,-0.4347',
  'https://maps.apple.com/?ll=39.1511,-0.4347&q=Almac%C3%A9n',
  'https://maps.apple.com/place?center=40.4,-3.7&coordinate=39.1511%2C-0.4347',
  'https://waze.com/ul?ll=39.1511%2C-0.4347&navigate=yes',
  'https://www.waze.com/live-map/directions?to=ll.39.1511%2C-0.4347',
  'https://www.openstreetmap.org/?mlat=39.1511&mlon=-0.4347#map=12/39.2/-0.5',
  'geo:39.1511,-0.4347',
  'geo:0,0?q=39.1511,-0.4347(Almacén)',
])('finds the pin in %s', (pasted) => {
  expect(parseCoordinates(pasted)).toEqual(ALZIRA);
});

test.each([
  ['https://www.google.com/maps/@39.2,-0.5,13z', 'no_pin'],
  ['https://maps.google.com/?ll=39.2,-0.5', 'no_pin'],
  ['https://www.google.com/maps/dir/40.4,-3.7/Alzira/@39.8,-2,8z', 'no_pin'],
  ['https://www.google.com/maps?q=14,+46600+Alzira', 'no_pin'],
  ['https://www.openstreetmap.org/#map=12/39.2/-0.5', 'no_pin'],
  ['geo:0,0?q=Alzira', 'no_pin'],
  ['https://maps.app.goo.gl/AbCdEf123', 'short_link'],
  ['https://waze.com/ul/hezpb2k1', 'short_link'],
  ['39,15', 'not_coordinates'],
  ['91.5, 0.4', 'not_coordinates'],
  ['Camí Vell 14', 'not_coordinates'],
])('%s is answered with %s', (pasted, problem) => {
  expect(parseCoordinates(pasted)).toBe(problem);
});

test('what a form shows reads back the same, zero and negatives included', () => {
  const degrees = (limit: number) =>
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((millionths) => millionths / 1e6);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual({ lat, lng });
    }),
    { seed: 1, examples: [[40, 0]] },
  );
});
