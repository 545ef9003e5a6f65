import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function LocationNotice() {
  return <Screen header={<Header title="LocationNotice" />} />;
}
