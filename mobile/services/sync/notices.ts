import type { Consignment } from '@arriero/core/consignment/consignment';
import { hasEnded } from '@arriero/core/consignment/status';
import { termsOf } from '@arriero/core/consignment/terms';
import { sameContent } from '@arriero/core/hashing';
import type { ConsignmentView, Notice } from '@/services/database/consignments';

/** What to tell the driver now that the server's word has turned `before` into `shown`. */
export function noticeOfChange(
  before: ConsignmentView | undefined,
  shown: Consignment,
): Notice | null {
  if (!before || before.hold === 'withdrawn') return hasEnded(shown.status) ? null : 'new';
  const { status, docHash } = before.shown;
  switch (shown.status) {
    case 'cancelled':
      return status === 'cancelled' ? before.notice : 'cancelled';
    case 'delivered':
      return docHash === shown.docHash ? before.notice : 'deliveredElsewhere';
    default:
      if (hasEnded(status)) return 'new';
      return (
        before.notice ?? (sameContent(termsOf(before.shown), termsOf(shown)) ? null : 'changed')
      );
  }
}

/** A delivery always brings a consignment back, unless it had already ended in other hands. */
export function noticeOfWithdrawal({ shown, notice }: ConsignmentView): Notice {
  if (notice === 'cancelled') return notice;
  return shown.status === 'delivered' ? 'deliveredElsewhere' : 'withdrawn';
}
