import type { Status } from '@arriero/core/consignment/consignment';
import { Chip, type ChipTone } from '../common/Chip';
import { useFormat } from '../i18n/format';

const STATUS_TONES: Record<Status, ChipTone> = {
  draft: 'quiet',
  assigned: 'plain',
  loading: 'brand',
  in_transit: 'dark',
  delivered: 'ok',
  cancelled: 'stop',
};

export function StatusChip({ status }: { status: Status }) {
  const format = useFormat();
  return <Chip tone={STATUS_TONES[status]}>{format.status(status)}</Chip>;
}
