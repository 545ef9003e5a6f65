import type { Consignment } from '@arriero/core/consignment/consignment';
import type { Stop } from '@arriero/core/consignment/places';

export function NavigateRoundButton(_props: {
  consignment: Consignment;
  stop: Stop;
  primary: boolean;
}) {
  return null;
}
