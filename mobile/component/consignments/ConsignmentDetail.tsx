import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { isActive, nextAction } from '@arriero/core/consignment/status';
import type { ScreenProps } from '@/app/routes';
import { Banner } from '@/component/common/Banner';
import { Header } from '@/component/common/Header';
import { RoundButton } from '@/component/common/RoundButton';
import { Screen } from '@/component/common/Screen';
import { ControlDocumentNotice } from '@/component/inspection/ControlDocumentNotice';
import { LocationBanner } from '@/component/location/LocationBanner';
import { useKeepAwake } from '@/component/location/useKeepAwake';
import { SyncBanners } from '@/component/outbox/SyncBanners';
import { DraftNotice } from '@/component/scan/DraftNotice';
import { SigningNotices } from '@/component/signature/SigningNotices';
import { selectConsignment, selectIsWithdrawn } from '@/store/consignmentsSlice';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/sessionSlice';
import { DetailActions } from './DetailActions';
import { DetailNews } from './DetailNews';
import { DriverStop } from './DriverStop';
import { FigureTiles } from './FigureTiles';
import { NoteSections } from './NoteSections';
import { Paperwork } from './Paperwork';
import { StatusTimeline } from './StatusTimeline';
import { StopCard } from './StopCard';

function Detail({ consignment, driverId }: { consignment: Consignment; driverId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: consignmentId, number, status, instructions } = consignment;
  const isWithdrawn = useAppSelector((state) => selectIsWithdrawn(state, consignmentId));
  const next = isWithdrawn ? null : nextAction(consignment, driverId);
  const Stop = next ? DriverStop : StopCard;
  // The next stop comes first, so that a small phone shows its buttons without scrolling.
  const stops =
    status === 'in_transit' ? (['unload', 'load'] as const) : (['load', 'unload'] as const);
  // The note's sections are below the fold, so a step's result is painted before they update.
  const deferredConsignment = useDeferredValue(consignment);
  useKeepAwake(next !== null && isActive(status));

  const inspection = status !== 'draft' && (
    <RoundButton
      icon="qrcode"
      label={t('detail.inspection')}
      onPress={() => navigation.navigate('Inspection', { consignmentId })}
    />
  );

  return (
    <Screen
      header={<Header title={number} right={inspection} />}
      footer={<DetailActions consignment={consignment} next={next} />}
    >
      <StatusTimeline consignment={consignment} />
      <DetailNews consignment={consignment} isWithdrawn={isWithdrawn} />
      <SyncBanners />
      {next && <LocationBanner />}
      {next && status === 'draft' && <DraftNotice consignment={consignment} />}
      {next && <SigningNotices consignment={consignment} />}
      {next && <ControlDocumentNotice consignment={consignment} />}
      {stops.map((stop) => (
        <Stop key={stop} consignment={consignment} stop={stop} />
      ))}
      {instructions ? (
        <Banner icon="circle-info" title={t('detail.instructions')} message={instructions} />
      ) : null}
      <FigureTiles consignment={consignment} />
      {next && status !== 'draft' && <Paperwork consignment={consignment} driverId={driverId} />}
      <NoteSections consignment={deferredConsignment} />
    </Screen>
  );
}

export function ConsignmentDetail({ route }: ScreenProps<'ConsignmentDetail'>) {
  const consignment = useAppSelector((state) =>
    selectConsignment(state, route.params.consignmentId),
  );
  const driver = useAppSelector(selectUser);
  return consignment && driver && <Detail consignment={consignment} driverId={driver.id} />;
}
