import { z } from 'zod';
import { goodsLineSchema } from '../../consignment/goods';
import { placeOf, type Address } from '../../consignment/places';
import {
  partySchema,
  pickTerms,
  termsSchema,
  type Party,
  type Terms,
} from '../../consignment/terms';
import { addressFields, id } from '../../fields';
import type { Language } from '../../language';
import { LIMITS } from '../../limits';
import { parseDecimal, writeDecimal } from '../../typed/number';
import { numberField, type NumberWording } from '../../typed/numberField';
import type { NoteFields, NoteGoods } from '../recognition';

/** Its fields have the paths of `NoteFields`. Any may be blank: a draft can be finished later. */
export function draftFormSchema(wording: Record<'packages' | 'grossKg', NumberWording>) {
  const { reference, plannedDate, plate, trailerPlate } = termsSchema.shape;
  const { description, packages, packaging, grossKg } = goodsLineSchema.shape;
  const party = partySchema.extend({ clientId: id.nullable() });
  const goodsLine = z.object({
    lineId: id.nullable(),
    description,
    packages: numberField(parseDecimal, packages.default(0), wording.packages),
    packaging,
    grossKg: numberField(parseDecimal, grossKg.default(0), wording.grossKg),
  });
  return z.object({
    reference,
    date: plannedDate,
    shipper: party,
    load: z.object(addressFields),
    consignee: party,
    unload: z.object(addressFields),
    goods: z.array(goodsLine).max(LIMITS.goodsLines),
    vehicleId: id.nullable(),
    plate,
    trailerPlate,
  });
}

export type DraftFormValues = z.input<ReturnType<typeof draftFormSchema>>;
export type Draft = z.output<ReturnType<typeof draftFormSchema>>;

export const addressValues = ({
  address = '',
  postcode = '',
  town = '',
  country = '',
}: Partial<Address> = {}): Address => ({ address, postcode, town, country });

export const partyValues = (party: Partial<Party> = {}, clientId: string | null = null) => ({
  clientId,
  name: party.name ?? '',
  taxId: party.taxId ?? '',
  ...addressValues(party),
});

export const goodsValues = (line: Partial<NoteGoods & { id: string }>, language: Language) => ({
  lineId: line.id ?? null,
  description: line.description ?? '',
  packages: String(line.packages || ''),
  packaging: line.packaging ?? '',
  grossKg: writeDecimal(line.grossKg || '', language),
});

export const formOfNote = (
  note: NoteFields,
  today: string,
  language: Language,
): DraftFormValues => ({
  reference: note.reference ?? '',
  date: note.date ?? today,
  shipper: partyValues(note.shipper),
  load: addressValues(note.load),
  consignee: partyValues(note.consignee),
  unload: addressValues(note.unload),
  goods: (note.goods?.length ? note.goods : [{}]).map((line) => goodsValues(line, language)),
  vehicleId: null,
  plate: note.plate ?? '',
  trailerPlate: note.trailerPlate ?? '',
});

export const formOfTerms = (terms: Terms, language: Language): DraftFormValues => ({
  ...formOfNote(
    { load: placeOf(terms, 'load'), unload: placeOf(terms, 'unload'), goods: terms.goodsLines },
    terms.plannedDate,
    language,
  ),
  ...pickTerms(terms, ['reference', 'vehicleId', 'plate', 'trailerPlate']),
  shipper: partyValues(terms.shipper, terms.shipperId),
  consignee: partyValues(terms.consignee, terms.consigneeId),
});
