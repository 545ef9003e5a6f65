import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { DeviceContext } from '@/context/DeviceContext';
import { i18n } from '@/i18n/i18n';
import type { Device } from '@/services/device/device';
import type { AppStore } from '@/store/store';
import { Breakdown } from './Breakdown';
import { ErrorDialogProvider } from './ErrorDialogProvider';

interface Props {
  device: Device;
  store: AppStore;
  children: ReactNode;
}

export function Providers({ device, store, children }: Props) {
  return (
    <DeviceContext value={device}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ErrorBoundary
              fallbackRender={({ resetErrorBoundary }) => (
                <Breakdown onRetry={resetErrorBoundary} />
              )}
            >
              <ErrorDialogProvider>{children}</ErrorDialogProvider>
            </ErrorBoundary>
          </SafeAreaProvider>
        </I18nextProvider>
      </StoreProvider>
    </DeviceContext>
  );
}
