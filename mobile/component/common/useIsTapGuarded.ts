import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { tapGuard } from './tapGuard';

/** The tap guard's state. False on an unfocused screen, so that a tap re-renders nothing there. */
export function useIsTapGuarded(): boolean {
  // Undefined outside a navigator, as on the sign-in screen and in the error dialog.
  const navigation = use(NavigationContext);

  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromGuard = tapGuard.subscribe(listener);
      const unsubscribeFromFocus = navigation?.addListener('focus', listener);
      return () => {
        unsubscribeFromGuard();
        unsubscribeFromFocus?.();
      };
    },
    [navigation],
  );

  return useSyncExternalStore(
    subscribe,
    () => tapGuard.isUp() && (navigation?.isFocused() ?? true),
  );
}
