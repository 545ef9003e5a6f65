import type { Consignment } from '@arriero/core/consignment/consignment';

export function SigningNotices(_props: { consignment: Consignment }) {
  return null;
}
