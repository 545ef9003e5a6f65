import type { Consignment } from '@arriero/core/consignment/consignment';

export function ControlDocumentNotice(_props: { consignment: Consignment }) {
  return null;
}
