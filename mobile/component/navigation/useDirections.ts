import { useTranslation } from 'react-i18next';
import type { Consignment } from '@arriero/core/consignment/consignment';
import { placeOf, type Stop } from '@arriero/core/consignment/places';
import {
  directionsLink,
  NAVIGATOR_APPS,
  pointOf,
  webDirectionsLink,
  type NavigatorApp,
} from '@arriero/core/navigation/directions';
import { useAttempt } from '@/component/common/useAttempt';
import { useDevice } from '@/context/DeviceContext';
import { useAppSelector } from '@/store/hooks';
import { selectNavigatorApp } from '@/store/locationSlice';

export function useNavigatorApp(): NavigatorApp {
  const [defaultApp] = NAVIGATOR_APPS[useDevice().system];
  return useAppSelector(selectNavigatorApp) ?? defaultApp;
}

/** The props of a button that opens directions to a stop. */
export function useDirections(consignment: Consignment, stop: Stop) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const attempt = useAttempt();
  const app = useNavigatorApp();
  const destination = pointOf(placeOf(consignment, stop));

  async function openDirections() {
    if (!destination) return;
    try {
      await links.open(directionsLink(app, destination));
    } catch {
      // No installed app handles the URL scheme.
      await links.open(webDirectionsLink(destination));
    }
  }

  return {
    icon: 'diamond-turn-right',
    label: t(`navigation.to.${stop}`),
    disabled: !destination,
    onPress: () => void attempt(openDirections),
  };
}
