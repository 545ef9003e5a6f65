import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDevice } from '@/context/DeviceContext';

/** Turns the screen sideways for as long as it is the one on show. */
export function useLandscape(): void {
  const { display } = useDevice();
  useFocusEffect(
    useCallback(() => {
      void display.lockOrientation('landscape');
      return () => void display.lockOrientation('portrait');
    }, [display]),
  );
}
