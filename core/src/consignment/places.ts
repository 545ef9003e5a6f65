import { z } from 'zod';
import type { Party, Terms } from './terms';

export const stopSchema = z.enum(['load', 'unload']);
export type Stop = z.infer<typeof stopSchema>;

export const PARTY_BY_STOP = { load: 'shipper', unload: 'consignee' } as const;

export type Address = Pick<Party, 'address' | 'postcode' | 'town' | 'country'>;

export interface Place extends Address {
  lat: number | null;
  lng: number | null;
  contactName: string | null;
  contactPhone: string | null;
}

export const placeOf = (terms: Terms, stop: Stop): Place => ({
  address: terms[`${stop}Address`],
  postcode: terms[`${stop}Postcode`],
  town: terms[`${stop}Town`],
  country: terms[`${stop}Country`],
  lat: terms[`${stop}Lat`],
  lng: terms[`${stop}Lng`],
  contactName: terms[`${stop}ContactName`],
  contactPhone: terms[`${stop}ContactPhone`],
});

type PlaceTerms<At extends Stop> = {
  [Key in keyof Place as `${At}${Capitalize<Key>}`]: Place[Key];
};

/** The inverse of `placeOf`. */
export const placeTerms = <At extends Stop>(stop: At, place: Place) =>
  ({
    [`${stop}Address`]: place.address,
    [`${stop}Postcode`]: place.postcode,
    [`${stop}Town`]: place.town,
    [`${stop}Country`]: place.country,
    [`${stop}Lat`]: place.lat,
    [`${stop}Lng`]: place.lng,
    [`${stop}ContactName`]: place.contactName,
    [`${stop}ContactPhone`]: place.contactPhone,
  }) as PlaceTerms<At>;

export const formatAddress = ({ address, postcode, town, country }: Address): string =>
  [address, `${postcode} ${town}`.trim(), country].filter(Boolean).join(', ');

/** The country of a stop whose own is blank, as it usually is on a domestic paper note. */
export const getDefaultStopCountry = (party: { country?: string }): string => party.country || 'ES';

/** Both places are in Spain, so Spanish law governs the trip instead of the CMR Convention. */
export const isDomestic = (terms: Terms): boolean =>
  (terms.loadCountry || getDefaultStopCountry(terms.shipper)) === 'ES' &&
  (terms.unloadCountry || getDefaultStopCountry(terms.consignee)) === 'ES';
