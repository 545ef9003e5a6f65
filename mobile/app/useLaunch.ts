import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useDevice } from '@/context/DeviceContext';
import { i18n, phoneLanguage } from '@/i18n/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLanguage, selectPhase } from '@/store/sessionSlice';
import { launch } from '@/store/sessionThunks';

const FONTS = { Inter_500Medium, Inter_700Bold, Inter_800ExtraBold, ...FontAwesome6.font };

/** Loads the fonts and the stored session behind the splash. True once there is a screen to show. */
export function useLaunch(): boolean {
  const dispatch = useAppDispatch();
  const { display } = useDevice();
  const phase = useAppSelector(selectPhase);
  const language = useAppSelector(selectLanguage);
  const [hasFonts, fontError] = useFonts(FONTS);
  // The system's font is better than no app.
  const isReady = phase !== 'starting' && (hasFonts || fontError !== null);

  useEffect(() => {
    void dispatch(launch());
    void display.lockOrientation('portrait');
  }, [dispatch, display]);

  useEffect(() => {
    void i18n.changeLanguage(language ?? phoneLanguage());
  }, [language]);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return isReady;
}
