import type { Consignment } from '@arriero/core/consignment/consignment';

export function SharePdfButton(_props: { consignment: Consignment }) {
  return null;
}
