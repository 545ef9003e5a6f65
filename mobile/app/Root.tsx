import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { SignIn } from '@/component/auth/SignIn';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPhase, selectUser } from '@/store/sessionSlice';
import { launch } from '@/store/sessionThunks';
import { Breakdown } from './Breakdown';
import { DriverNavigator } from './DriverNavigator';
import { OfficeNavigator } from './OfficeNavigator';
import { useLaunch } from './useLaunch';

function CurrentScreen() {
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectPhase);
  const role = useAppSelector((state) => selectUser(state)?.role);

  if (phase === 'failed') return <Breakdown onRetry={() => dispatch(launch())} />;
  if (!role) return <SignIn />;
  return (
    <NavigationContainer key={role} documentTitle={{ enabled: false }}>
      {role === 'driver' ? <DriverNavigator /> : <OfficeNavigator />}
    </NavigationContainer>
  );
}

export function Root() {
  const isReady = useLaunch();
  return (
    <>
      <StatusBar style="dark" />
      {isReady && <CurrentScreen />}
    </>
  );
}
