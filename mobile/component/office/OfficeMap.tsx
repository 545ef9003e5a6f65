import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function OfficeMap() {
  return <Screen header={<Header title="OfficeMap" />} />;
}
