import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { connectSwitches } from './phone/handset';
import { browserDevice } from './standIns/browserDevice';

connectSwitches();
registerRootComponent(() => <App device={browserDevice} />);
