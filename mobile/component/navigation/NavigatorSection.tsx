import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NAVIGATOR_APPS, type NavigatorApp } from '@arriero/core/navigation/directions';
import { ChoiceDialog } from '@/component/common/ChoiceDialog';
import { Row } from '@/component/common/Row';
import { RowGroup } from '@/component/common/RowGroup';
import { Section } from '@/component/common/Section';
import { useAttempt } from '@/component/common/useAttempt';
import { useDevice } from '@/context/DeviceContext';
import { useAppDispatch } from '@/store/hooks';
import { chooseNavigator } from '@/store/locationSlice';
import { useNavigatorApp } from './useDirections';

const HINT_KEYS = {
  google: 'forCars',
  apple: 'forCars',
  waze: 'forCars',
  sygic: 'forTrucks',
  geo: 'askedOnce',
} as const;

export function NavigatorSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const apps = NAVIGATOR_APPS[useDevice().system];
  const selectedApp = useNavigatorApp();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const saveNavigator = (app: NavigatorApp) =>
    attempt(() => dispatch(chooseNavigator(app)).unwrap());

  return (
    <Section title={t('navigation.section')}>
      <RowGroup>
        <Row
          icon="diamond-turn-right"
          title={t('navigation.navigator')}
          subtitle={t(`navigation.apps.${selectedApp}`)}
          onPress={() => setDialogOpen(true)}
        />
      </RowGroup>
      {isDialogOpen && (
        <ChoiceDialog
          title={t('navigation.navigator')}
          options={apps.map((app) => ({
            value: app,
            title: t(`navigation.apps.${app}`),
            subtitle: t(`navigation.${HINT_KEYS[app]}`),
          }))}
          selected={selectedApp}
          onSelect={saveNavigator}
          onClose={() => setDialogOpen(false)}
        />
      )}
    </Section>
  );
}
