import type { TFunction } from 'i18next';
import type { Formatters } from '@/i18n/formatters';
import type { OutboxItem } from '@/services/database/outbox';
import { dotted } from '@/utils/dotted';

/** An outbox item as the thing that the driver did. */
export function describeItem(item: OutboxItem, t: TFunction, format: Formatters): string {
  if (item.entity === 'signature') return t(`common.signatureOf.${item.payload.role}`);
  if (item.entity === 'status') return t(`outbox.reached.${item.payload.status}`);
  if (item.entity === 'expense' && item.op !== 'delete') {
    const { type, amountCents, date } = item.payload;
    return dotted(t(`expenses.types.${type}`), format.money(amountCents), format.date(date));
  }
  if (item.entity === 'note' && item.op !== 'delete') return item.payload.text;
  return t(`outbox.item.${item.entity}`);
}
