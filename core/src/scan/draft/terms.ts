import {
  formatAddress,
  getDefaultStopCountry,
  PARTY_BY_STOP,
  placeOf,
  placeTerms,
  type Stop,
} from '../../consignment/places';
import { termsSchema, type Party, type Terms } from '../../consignment/terms';
import type { Client, Vehicle } from '../../directory/records';
import type { Draft } from './form';

export interface Directory {
  clients: Client[];
  vehicles: Vehicle[];
}

export const fillStopCountries = (terms: Terms): Terms => ({
  ...terms,
  loadCountry: terms.loadCountry || getDefaultStopCountry(terms.shipper),
  unloadCountry: terms.unloadCountry || getDefaultStopCountry(terms.consignee),
});

interface Context extends Directory {
  carrier: Party;
  /** The draft as it was last saved. What the form does not show is kept from it. */
  saved?: Terms;
  newId(): string;
}

/** A picked client or vehicle stays linked, and a pin stays, only while the text is still theirs. */
export function termsOfDraft(
  draft: Draft,
  { clients, vehicles, carrier, saved, newId }: Context,
): Terms {
  const clientAt = (stop: Stop) => {
    const { clientId, name } = draft[PARTY_BY_STOP[stop]];
    return clients.find((client) => client.id === clientId && client.name === name);
  };
  const placeAt = <At extends Stop>(stop: At) => {
    const known = [clientAt(stop), saved && placeOf(saved, stop)].find(
      (place) => place && formatAddress(place) === formatAddress(draft[stop]),
    );
    return placeTerms(
      stop,
      known ?? { ...draft[stop], lat: null, lng: null, contactName: null, contactPhone: null },
    );
  };

  return termsSchema.parse({
    carrier,
    ...saved,
    reference: draft.reference,
    plannedDate: draft.date,
    shipper: draft.shipper,
    shipperId: clientAt('load')?.id,
    consignee: draft.consignee,
    consigneeId: clientAt('unload')?.id,
    ...placeAt('load'),
    ...placeAt('unload'),
    vehicleId: vehicles.find(({ id, plate }) => id === draft.vehicleId && plate === draft.plate)
      ?.id,
    plate: draft.plate,
    trailerPlate: draft.trailerPlate,
    goodsLines: draft.goods
      .filter((line) => line.description || line.packages || line.packaging || line.grossKg)
      .map(({ lineId, ...line }) => ({
        ...saved?.goodsLines.find(({ id }) => id === lineId),
        ...line,
        id: lineId ?? newId(),
      })),
  });
}
