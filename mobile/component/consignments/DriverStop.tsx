import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { placeOf, type Stop } from '@arriero/core/consignment/places';
import { findReceipt, nextStop } from '@arriero/core/consignment/status';
import { Button } from '@/component/common/Button';
import { ButtonRow } from '@/component/common/ButtonRow';
import { NavigateRoundButton } from '@/component/navigation/NavigateRoundButton';
import { NoCoordinates } from '@/component/navigation/NoCoordinates';
import { arrive } from '@/store/consignmentsSlice';
import { useAppDispatch } from '@/store/hooks';
import { CallButton } from './CallButton';
import { StopCard } from './StopCard';
import { useRecordStep } from './useRecordStep';

/** A stop with what its driver can do there: get to it, call ahead, and note the arrival. */
export function DriverStop({ consignment, stop }: { consignment: Consignment; stop: Stop }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const record = useRecordStep();
  const { status, timeline } = consignment;
  const { contactName, contactPhone } = placeOf(consignment, stop);
  const isNext = status !== 'draft' && nextStop(status) === stop;
  // Waiting time is billed from the arrival, so it cannot be recorded once work at the stop began.
  const hasWorkStarted =
    stop === 'load' ? status !== 'assigned' : findReceipt(consignment) !== undefined;
  const canArrive = isNext && !hasWorkStarted && !timeline[`arrived_${stop}`];

  return (
    <StopCard
      consignment={consignment}
      stop={stop}
      active={isNext}
      right={<NavigateRoundButton consignment={consignment} stop={stop} primary={isNext} />}
    >
      <NoCoordinates consignment={consignment} stop={stop} />
      {(contactPhone !== null || canArrive) && (
        <ButtonRow>
          {contactPhone !== null && <CallButton name={contactName} phone={contactPhone} />}
          {canArrive && (
            <Button
              icon="location-dot"
              label={t('detail.arrive')}
              onPress={() => record(dispatch(arrive(consignment)))}
            />
          )}
        </ButtonRow>
      )}
    </StopCard>
  );
}
