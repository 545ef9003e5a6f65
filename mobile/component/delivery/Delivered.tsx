import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function Delivered() {
  return <Screen header={<Header title="Delivered" />} />;
}
