import '@/global.css';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Device } from '@/services/device/device';
import { appStore } from '@/store/appStore';
import { Providers } from './Providers';
import { Root } from './Root';

void preventAutoHideAsync();

export function App({ device }: { device: Device }) {
  return (
    <Providers device={device} store={appStore(device)}>
      <Root />
    </Providers>
  );
}
