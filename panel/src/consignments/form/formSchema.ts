import { statusSchema } from '@arriero/core/consignment/consignment';
import { goodsLineSchema } from '@arriero/core/consignment/goods';
import { editRequestSchema } from '@arriero/core/consignment/officeRequests';
import { placeTerms } from '@arriero/core/consignment/places';
import { partySchema, termsSchema } from '@arriero/core/consignment/terms';
import { count, id, optional } from '@arriero/core/fields';
import { fail } from '@arriero/core/typed/faults';
import {
  checkAdrClass,
  checkDeliveryDate,
  written,
  writtenCents,
  writtenDate,
  writtenNumber,
} from '@arriero/core/typed/written';
import { z } from 'zod';
import { flattenCoordinates, placeFields } from '../../forms/placeValues';

const textOrNull = written((text): unknown => text);
const numberOrNull = writtenNumber().transform((value): unknown => value);
const goodsFields = goodsLineSchema.shape;

const goodsLineFormSchema = goodsLineSchema
  .extend({
    description: goodsFields.description.min(1),
    packages: numberOrNull.pipe(goodsFields.packages),
    grossKg: numberOrNull.pipe(goodsFields.grossKg),
    adrClass: textOrNull.pipe(goodsFields.adrClass),
    unNumber: textOrNull.pipe(goodsFields.unNumber),
    packingGroup: textOrNull.pipe(goodsFields.packingGroup),
  })
  .superRefine(checkAdrClass);
export type GoodsLineValues = z.input<typeof goodsLineFormSchema>;

const fieldsSchema = editRequestSchema
  .pick({
    shipperId: true,
    shipper: true,
    consigneeId: true,
    consignee: true,
    vehicleId: true,
    plate: true,
    trailerPlate: true,
    reference: true,
    contractReference: true,
    instructions: true,
    specialPermit: true,
    reason: true,
  })
  .extend({
    id,
    /** `version` and `status` are set only when editing. */
    version: count.optional(),
    status: statusSchema.optional(),
    /** Set only when creating. */
    driverId: optional(id),
    contractingShipper: partySchema,
    load: z.object(placeFields),
    unload: z.object(placeFields),
    plannedDate: writtenDate.pipe(termsSchema.shape.plannedDate),
    plannedDeliveryDate: writtenDate,
    goodsLines: z.array(goodsLineFormSchema),
    price: writtenCents().pipe(count.nullable()),
  });

function checkRequiredFields(values: z.output<typeof fieldsSchema>, context: z.RefinementCtx) {
  const requireValue = (value: string, path: string[]) => value || fail(context, 'required', path);
  const { status = 'draft', driverId, contractingShipper } = values;

  requireValue(values.shipper.name, ['shipperId']);
  if (contractingShipper.taxId || contractingShipper.address) {
    requireValue(contractingShipper.name, ['contractingShipper', 'name']);
  }
  if (status === 'draft' && !driverId) return;
  requireValue(values.consignee.name, ['consigneeId']);
  requireValue(values.load.address, ['load', 'address']);
  requireValue(values.unload.address, ['unload', 'address']);
}

/** Parses the form's text into the body of a create or edit request. */
export const consignmentFormSchema = fieldsSchema
  // `when` runs the check even if another field is invalid, so that all errors show together.
  .superRefine(checkRequiredFields, { when: () => true })
  .superRefine(checkDeliveryDate)
  .transform(({ load, unload, price, contractingShipper, status, ...fields }) => ({
    ...fields,
    ...placeTerms('load', flattenCoordinates(load)),
    ...placeTerms('unload', flattenCoordinates(unload)),
    priceCents: price,
    contractingShipper: contractingShipper.name ? contractingShipper : null,
  }));
export type ConsignmentValues = z.input<typeof consignmentFormSchema>;
