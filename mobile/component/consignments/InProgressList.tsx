import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/component/common/EmptyState';
import { Loading } from '@/component/common/Loading';
import { LocationBanner } from '@/component/location/LocationBanner';
import { SyncBanners } from '@/component/outbox/SyncBanners';
import { selectNotices, selectOpenConsignments } from '@/store/consignmentsSlice';
import { useAppSelector } from '@/store/hooks';
import { selectHasPulled, selectIsOffline } from '@/store/syncSlice';
import { agendaOf } from './agenda';
import { CardList } from './CardList';
import { NewsBanner } from './NewsBanner';
import { WorkCard } from './WorkCard';

function NothingToday() {
  const { t } = useTranslation();
  const hasPulled = useAppSelector(selectHasPulled);
  const isOffline = useAppSelector(selectIsOffline);
  if (!hasPulled && !isOffline) return <Loading />;

  const state = hasPulled ? 'empty' : 'notFetched';
  return (
    <EmptyState
      icon={hasPulled ? 'mug-hot' : 'tower-broadcast'}
      title={t(`consignments.${state}.title`)}
      message={t(`consignments.${state}.message`)}
    />
  );
}

interface AgendaProps {
  open: ReturnType<typeof selectOpenConsignments>;
  notices: ReturnType<typeof selectNotices>;
  today: string;
}

const Agenda = memo(function Agenda({ open, notices, today }: AgendaProps) {
  const { t } = useTranslation();
  const { due, upcoming } = agendaOf(open, today);
  // News of open work is on its card. What has left the list needs a banner to be noticed.
  const departures = notices.filter(({ consignment }) => !open.includes(consignment));

  return (
    <CardList
      consignments={[...due, ...upcoming]}
      headingOf={(consignment) =>
        upcoming.includes(consignment) ? t('consignments.upcoming') : null
      }
      renderCard={(consignment) => (
        <WorkCard consignment={consignment} today={today} isNext={consignment === due[0]} />
      )}
      header={
        <>
          <SyncBanners />
          {departures.map(({ consignment, notice }) => (
            <NewsBanner
              key={consignment.id}
              consignment={consignment}
              news={notice}
              named
              dismissible
            />
          ))}
          <LocationBanner />
          {due.length === 0 && <NothingToday />}
        </>
      }
    />
  );
});

/** Stays mounted under the detail screen, so its updates are deferred to let that paint first. */
export function InProgressList({ today }: { today: string }) {
  const open = useDeferredValue(useAppSelector(selectOpenConsignments));
  const notices = useDeferredValue(useAppSelector(selectNotices));
  return <Agenda open={open} notices={notices} today={today} />;
}
