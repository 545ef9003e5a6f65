import '@/global.css';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DeviceContext } from '@/context/DeviceContext';
import { i18n } from '@/i18n/i18n';
import type { Device } from '@/services/device/device';
import { DriverNavigator } from './DriverNavigator';

const FONTS = { Inter_500Medium, Inter_700Bold, Inter_800ExtraBold, ...FontAwesome6.font };

export function App({ device }: { device: Device }) {
  const [hasFonts, fontError] = useFonts(FONTS);
  return (
    <DeviceContext value={device}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          {(hasFonts || fontError) && (
            <NavigationContainer>
              <DriverNavigator />
            </NavigationContainer>
          )}
        </SafeAreaProvider>
      </I18nextProvider>
    </DeviceContext>
  );
}
