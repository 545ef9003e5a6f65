import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { Banner } from '@/component/common/Banner';
import { FigureTiles } from '@/component/consignments/FigureTiles';
import { NoteSections } from '@/component/consignments/NoteSections';
import { StatusTimeline } from '@/component/consignments/StatusTimeline';
import { StopCard } from '@/component/consignments/StopCard';

/** The driver's detail screen without its actions. */
export function Overview({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const { status, cancelReason, instructions } = consignment;
  return (
    <>
      <StatusTimeline consignment={consignment} />
      {status === 'draft' && <Banner icon="pen" title={t('common.status.draft')} />}
      {status === 'cancelled' && (
        <Banner
          icon="ban"
          tone="stop"
          title={t('office.cancelled')}
          message={cancelReason ?? undefined}
        />
      )}
      <StopCard consignment={consignment} stop="load" />
      <StopCard consignment={consignment} stop="unload" />
      {instructions ? (
        <Banner icon="circle-info" title={t('detail.instructions')} message={instructions} />
      ) : null}
      <FigureTiles consignment={consignment} />
      <NoteSections consignment={consignment} />
    </>
  );
}
