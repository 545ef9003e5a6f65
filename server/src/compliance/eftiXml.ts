import { EFTI_NAMESPACE, eftiDataOf } from '@arriero/core/compliance/efti';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { create } from 'xmlbuilder2';

const isEmpty = (value: unknown) =>
  value === null || value === '' || (typeof value === 'object' && Object.keys(value).length === 0);

/** What is not known gets no element. A reviver works leaves first, so emptied parents go too. */
const prepared = (data: object): object =>
  JSON.parse(JSON.stringify(data), (_, value) => {
    if (isEmpty(value)) return undefined;
    // xmlbuilder2 takes "H&M;" for an entity, and leaves its ampersand unescaped.
    return typeof value === 'string' ? value.replaceAll('&', '&amp;') : value;
  });

export const eftiXml = (consignment: Consignment): string =>
  create({ version: '1.0', encoding: 'UTF-8' })
    .ele(EFTI_NAMESPACE, 'consignment')
    .ele(prepared(eftiDataOf(consignment)))
    .end({ prettyPrint: true });
