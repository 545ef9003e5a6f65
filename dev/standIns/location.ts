import type { Locator } from '@/services/device/device';
import { flip, report, switches } from '../phone/handset';

const FIX_INTERVAL_MS = 1000;
const APPROXIMATE_ACCURACY_M = 3000;

/** A receiver that reports, each second, where the switches put the phone. */
export const location: Locator = {
  access: async () => switches().locationAccess,

  async requestAccess() {
    const { locationAccess, locationAnswer } = switches();
    if (locationAccess === 'undetermined') await flip({ locationAccess: locationAnswer });
    return switches().locationAccess;
  },

  async watch(onFix, onError) {
    function takeFix() {
      const { locationAccess, position } = switches();
      if (locationAccess !== 'granted' && locationAccess !== 'approximate') return onError();
      if (!position) return;
      const accuracyM = locationAccess === 'granted' ? position.accuracyM : APPROXIMATE_ACCURACY_M;
      onFix({ ...position, accuracyM, takenAt: Date.now() });
    }
    const first = setTimeout(takeFix);
    const following = setInterval(takeFix, FIX_INTERVAL_MS);
    report({ kind: 'gps', on: true });
    return () => {
      clearTimeout(first);
      clearInterval(following);
      report({ kind: 'gps', on: false });
    };
  },
};
