import type { Consignment } from '@arriero/core/consignment/consignment';
import { openEcmr } from '@/store/signingThunks';
import { useLoaded } from '@/store/useLoaded';
import { LoadedPdf } from './PdfPane';

/** The delivered e-CMR, or the note as it stands. */
export function NotePane({ consignment }: { consignment: Consignment }) {
  return <LoadedPdf {...useLoaded(openEcmr, consignment)} />;
}
