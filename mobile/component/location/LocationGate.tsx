import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common/Button';
import { Screen } from '@/component/common/Screen';
import { TabHeader } from '@/component/common/TabHeader';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  loadLocationSettings,
  markNoticeRead,
  requestAccess,
  selectLocationNotice,
} from '@/store/locationSlice';
import { LocationFacts } from './LocationFacts';
import { useTracking } from './useTracking';

/**
 * Wraps the driver's screens and runs tracking. Each user sees the notice once, after sign-in:
 * the system permission is per device, so on a shared phone it may predate this user.
 */
export function LocationGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectLocationNotice);
  useEffect(() => void dispatch(loadLocationSettings()), [dispatch]);
  useTracking(notice === 'read');

  async function acceptNotice() {
    await dispatch(requestAccess());
    await dispatch(markNoticeRead());
  }

  if (notice === 'read') return children;
  if (notice === 'unknown') return <Screen />;
  return (
    <Screen
      header={<TabHeader title={t('location.title')} />}
      footer={<Button variant="primary" label={t('location.continue')} onPress={acceptNotice} />}
    >
      <LocationFacts />
    </Screen>
  );
}
