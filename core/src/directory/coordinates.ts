import { z } from 'zod';
import { latitude, longitude } from '../fields';

const coordinatesSchema = z.object({ lat: latitude, lng: longitude });
export type Coordinates = z.infer<typeof coordinatesSchema>;
export type CoordinatesProblem = 'not_coordinates' | 'short_link' | 'no_pin';

const DEGREES = String.raw`([-+]?\d{1,3}(?:\.\d+)?)`;
const WITH_COMMA = String.raw`([-+]?\d{1,3},\d+)`;
const PAIR = String.raw`${DEGREES},[ +]*${DEGREES}(?![\w.])`;

const PAIRS = [
  // A bare "39,15" is half a pair with a decimal comma, not 39° N 15° E.
  String.raw`^(?![-+]?\d+,\d+$)${DEGREES}(?: ?[,;] ?| )${DEGREES}$`,
  `^${WITH_COMMA}(?: ?[,;] ?| )${WITH_COMMA}$`,
].map((pattern) => new RegExp(pattern));

/** Where each maker's links hold the pin, surest first. `@lat,lng` and `#map=` are viewports. */
const PINS = [
  // Google lists the places looked at before the chosen one, which comes last.
  `^.*!3d${DEGREES}!4d${DEGREES}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate|to)=(?:loc:|ll\.)?${PAIR}`,
  `/maps/(?:place|search)/${PAIR}`,
  String.raw`/maps/dir/(?:[^/]*/)+${PAIR}/?(?:$|@|\?)`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  // At Google `ll` is the viewport.
  String.raw`(?:apple|waze)\.com/.*[?&]ll=${PAIR}`,
  String.raw`^geo:(?!0,0\?)${PAIR}`,
].map((pattern) => new RegExp(pattern));

const LINK = /^geo:|[a-z]\.[a-z]{2,}\//;
const SHORT_LINK =
  /\b(goo\.gl|g\.co|g\.page|share\.google|maps\.apple\/p|osm\.org\/go|bit\.ly)\/|waze\.com\/ul\/\w/;

/** Degrees, with any minutes and seconds, then the hemisphere. "O" is the Spanish west. */
const ANGLE = /([\d.,]+) ?[°º] ?(?:([\d.,]+) ?['′’] ?)?(?:([\d.,]+) ?(?:["″”]|'') ?)?([NSEWO])/gi;

const toNumber = (figure = '0') => Number(figure.replace(',', '.'));

function firstPair(patterns: RegExp[], text: string): Coordinates | undefined {
  const [, lat, lng] = patterns.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  if (!lat || !lng) return undefined;
  return coordinatesSchema.safeParse({ lat: toNumber(lat), lng: toNumber(lng) }).data;
}

function compassPair(text: string): Coordinates | undefined {
  const angles = [...text.replace(/([NS]),/i, '$1 ').matchAll(ANGLE)].map(
    ([, degrees, minutes, seconds, side = '']) => {
      const size = toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
      const angle = Number(size.toFixed(6)) * (/[NE]/i.test(side) ? 1 : -1);
      return [/[NS]/i.test(side) ? 'lat' : 'lng', angle];
    },
  );
  return coordinatesSchema.safeParse(Object.fromEntries(angles)).data;
}

/** Reads a pasted pair, or the pin inside a maps link. The link is never opened. */
export function parseCoordinates(pasted: string): Coordinates | CoordinatesProblem {
  const text = pasted
    .replace(/%2C/gi, ',')
    .replace(/%21/g, '!')
    .replace(/(%20|\s)+/g, ' ')
    .replace(/−/g, '-')
    .trim();
  if (SHORT_LINK.test(text)) return 'short_link';
  if (LINK.test(text)) return firstPair(PINS, text) ?? 'no_pin';
  return firstPair(PAIRS, text.replace(/^\(|\)$/g, '')) ?? compassPair(text) ?? 'not_coordinates';
}

export const formatCoordinates = ({ lat, lng }: { lat: number | null; lng: number | null }) =>
  lat === null || lng === null ? '' : `${lat}, ${lng}`;
