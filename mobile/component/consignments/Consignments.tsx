import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function Consignments() {
  return <Screen header={<Header title="Consignments" />} />;
}
