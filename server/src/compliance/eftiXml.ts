import { EFTI_NAMESPACE, eftiDataOf } from '@arriero/core/compliance/efti';
import type { Consignment } from '@arriero/core/consignment/consignment';
import XmlBuilder from 'fast-xml-builder';

const builder = new XmlBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  textNodeName: '#',
  format: true,
});

const isEmpty = (value: unknown) =>
  value === null || value === '' || (typeof value === 'object' && Object.keys(value).length === 0);

/** What is not known gets no element. A reviver works leaves first, so emptied parents go too. */
const withoutEmpties = (data: object): object =>
  JSON.parse(JSON.stringify(data), (_, value) => (isEmpty(value) ? undefined : value));

export const eftiXml = (consignment: Consignment): string =>
  builder.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    consignment: { '@xmlns': EFTI_NAMESPACE, ...withoutEmpties(eftiDataOf(consignment)) },
  });
