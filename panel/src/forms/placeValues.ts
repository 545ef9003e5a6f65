import type { Place } from '@arriero/core/consignment/places';
import { contactFields } from '@arriero/core/consignment/terms';
import { formatCoordinates, type Coordinates } from '@arriero/core/directory/coordinates';
import { addressFields } from '@arriero/core/fields';
import { writtenCoordinates } from '@arriero/core/typed/written';

export const DEFAULT_COUNTRY = 'ES';

/** What `PlaceFields` edits: a place whose `lat` and `lng` are one pasted text. */
export const placeFields = { ...addressFields, ...contactFields, coordinates: writtenCoordinates };

export const toPlaceValues = (place?: Place) => ({
  address: place?.address ?? '',
  postcode: place?.postcode ?? '',
  town: place?.town ?? '',
  country: place?.country ?? DEFAULT_COUNTRY,
  coordinates: place ? formatCoordinates(place) : '',
  contactName: place?.contactName ?? '',
  contactPhone: place?.contactPhone ?? '',
});

export const flattenCoordinates = <Parsed extends { coordinates: Coordinates | null }>({
  coordinates,
  ...rest
}: Parsed) => ({ ...rest, lat: coordinates?.lat ?? null, lng: coordinates?.lng ?? null });
