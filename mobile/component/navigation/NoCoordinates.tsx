import type { Consignment } from '@arriero/core/consignment/consignment';
import type { Stop } from '@arriero/core/consignment/places';

export function NoCoordinates(_props: { consignment: Consignment; stop: Stop }) {
  return null;
}
