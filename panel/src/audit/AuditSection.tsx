import { auditReplySchema, type AuditReply } from '@arriero/core/audit/event';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { differenceInMinutes } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { useApi } from '../api/queries';
import { Section } from '../common/Page';
import { QueryResult } from '../common/QueryResult';
import { joinParts, useFormat } from '../i18n/format';
import { EventDetails } from './EventDetails';

/** The server's time is shown only when it differs from the device's by at least this much. */
const MIN_DELAY_MINUTES = 2;

function EventItem({ event }: { event: AuditReply['events'][number] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { sequence, action, userName, at, receivedAt } = event;
  const isDelayed = Math.abs(differenceInMinutes(receivedAt, at)) >= MIN_DELAY_MINUTES;
  return (
    <li className="grid grid-cols-[2rem_minmax(0,1fr)]">
      <span className="tabular-nums text-soft">{sequence}</span>
      <div>
        <div className="flex flex-wrap items-baseline justify-between gap-x-4">
          <p className="font-bold">{t(`audit.actions.${action}`)}</p>
          <p className="text-sm text-soft">
            {joinParts(
              userName,
              format.dateTime(at),
              isDelayed && t('audit.received', { at: format.localDateTime(receivedAt) }),
            )}
          </p>
        </div>
        <div className="mt-1 space-y-1.5 text-sm empty:hidden">
          <EventDetails event={event} />
        </div>
      </div>
    </li>
  );
}

export function AuditSection({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const trail = useApi(`/consignments/${consignment.id}/audit`, auditReplySchema);
  return (
    <Section title={t('audit.title')}>
      <QueryResult query={trail}>
        {({ events }) => (
          <ol className="divided-list">
            {events.toReversed().map((event) => (
              <EventItem key={event.id} event={event} />
            ))}
          </ol>
        )}
      </QueryResult>
    </Section>
  );
}
