import { z } from 'zod';
import { goodsLineSchema } from '../consignment/goods';
import { partySchema, termsSchema } from '../consignment/terms';
import { countryCode } from '../directory/countries';
import { calendarDate, text } from '../fields';
import type { DecimalMark } from '../typed/number';
import {
  checkAdrClass,
  checkDeliveryDate,
  written,
  writtenCents,
  writtenCoordinates,
  writtenDate,
  writtenNumber,
} from '../typed/written';
import type { Column } from './columns';

const terms = termsSchema.shape;
const goods = goodsLineSchema.shape;
const taxId = partySchema.shape.taxId.unwrap();

const without = (ending: RegExp) => z.string().transform((cell) => cell.replace(ending, ''));

/** Spreadsheets often write a time after a date. */
const date = without(/[ T]\d\d?:\d\d(:[\d.]+)?( ?[AP]M|Z|[+-]\d\d:?\d\d)?$/i).pipe(writtenDate);

/** Undoes a spreadsheet's number formatting of a numeric code: "28.947" and "28947.0" are "28947". */
const stripNumberFormat = (code: string) =>
  code.replace(/^(\d{1,2})[.,\s](\d{3})$/, '$1$2').replace(/^(\d+)[.,]0+$/, '$1');

const postcode = z.string().transform(stripNumberFormat).pipe(terms.loadPostcode.unwrap());
const country = z.string().transform(countryCode).pipe(terms.loadCountry.unwrap());

/** One row of an import: a trip and one line of its goods. */
export const orderSchema = (mark?: DecimalMark) =>
  z
    .object({
      reference: terms.reference,
      plannedDate: date.pipe(calendarDate),
      plannedDeliveryDate: date,
      shipperTaxId: taxId.min(1),
      consigneeTaxId: taxId.min(1),
      contractingShipperTaxId: taxId,
      driverEmail: text(254).toLowerCase(),
      plate: terms.plate,
      trailerPlate: terms.trailerPlate,
      price: writtenCents(mark).pipe(terms.priceCents.unwrap()),
      contractReference: terms.contractReference,
      instructions: terms.instructions,
      specialPermit: terms.specialPermit,

      loadAddress: terms.loadAddress,
      loadPostcode: postcode,
      loadTown: terms.loadTown,
      loadCountry: country,
      loadCoordinates: writtenCoordinates,
      unloadAddress: terms.unloadAddress,
      unloadPostcode: postcode,
      unloadTown: terms.unloadTown,
      unloadCountry: country,
      unloadCoordinates: writtenCoordinates,

      description: goods.description.min(1),
      packages: writtenNumber(mark).pipe(goods.packages),
      packaging: goods.packaging,
      grossKg: without(/kgs?\.?$/i)
        .pipe(writtenNumber(mark))
        .pipe(goods.grossKg),
      marks: goods.marks,
      // Excel takes the next two for numbers: it writes 4.1 as 4,1 and 0336 as 336.
      adrClass: written((cell) => stripNumberFormat(cell).replace(',', '.')).pipe(
        goods.adrClass.unwrap(),
      ),
      unNumber: written((cell) =>
        stripNumberFormat(cell.replace(/^(UN|ONU) ?/i, '')).padStart(4, '0'),
      ).pipe(goods.unNumber.unwrap()),
      shippingName: goods.shippingName,
      packingGroup: written((cell) => cell.toUpperCase()).pipe(goods.packingGroup.unwrap()),
      tunnelCode: goods.tunnelCode,
    } satisfies Record<Column, z.ZodType>)
    .superRefine(checkDeliveryDate)
    .superRefine(checkAdrClass);

export type Order = z.output<ReturnType<typeof orderSchema>>;
