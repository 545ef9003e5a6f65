import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDevice } from '@/context/DeviceContext';

/** Keeps the display on while this screen is focused: a locked phone reports no position. */
export function useKeepAwake(isEnabled: boolean): void {
  const { display } = useDevice();
  useFocusEffect(
    useCallback(() => (isEnabled ? display.keepAwake() : undefined), [display, isEnabled]),
  );
}
