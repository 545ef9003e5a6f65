import type { Consignment, Status } from '@arriero/core/consignment/consignment';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';

const TRIP_STATUSES: Status[] = ['assigned', 'loading', 'in_transit', 'delivered'];

function getBorderClass({ status, timeline }: Consignment, step: Status): string {
  if (!timeline[step]) return 'border-rule';
  if (step === 'cancelled') return 'border-stop';
  if (step === 'delivered') return 'border-ok';
  return step === status ? 'border-brand' : 'border-ink';
}

export function Timeline({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, timeline } = consignment;
  const steps: Status[] =
    status === 'cancelled'
      ? [...TRIP_STATUSES.filter((step) => timeline[step]), 'cancelled']
      : TRIP_STATUSES;
  return (
    <ol
      aria-label={t('consignments.timeline')}
      className="grid grid-cols-2 gap-x-1.5 gap-y-3 md:grid-cols-4"
    >
      {steps.map((step) => (
        <li
          key={step}
          aria-current={step === status && 'step'}
          className={`border-t-[6px] pt-1.5 ${getBorderClass(consignment, step)}`}
        >
          <p className={timeline[step] ? 'font-bold' : 'text-soft'}>{format.status(step)}</p>
          {timeline[step] && <p className="text-sm text-soft">{format.dateTime(timeline[step])}</p>}
        </li>
      ))}
    </ol>
  );
}
