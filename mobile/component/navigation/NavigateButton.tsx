import type { Consignment } from '@arriero/core/consignment/consignment';

export function NavigateButton(_props: { consignment: Consignment; primary: boolean }) {
  return null;
}
