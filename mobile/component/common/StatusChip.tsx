import { useTranslation } from 'react-i18next';
import type { Status } from '@arriero/core/consignment/consignment';
import { Tag, type TagLook } from './Tag';

const LOOKS: Record<Status, TagLook> = {
  draft: { icon: 'pen', tone: 'quiet' },
  assigned: { icon: 'clipboard', tone: 'plain' },
  loading: { icon: 'dolly', tone: 'brand' },
  in_transit: { icon: 'truck', tone: 'ink' },
  delivered: { icon: 'check', tone: 'ok' },
  cancelled: { icon: 'ban', tone: 'stop' },
};

export function StatusChip({ status }: { status: Status }) {
  const { t } = useTranslation();
  return <Tag label={t(`common.status.${status}`)} {...LOOKS[status]} />;
}
