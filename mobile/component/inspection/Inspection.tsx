import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function Inspection() {
  return <Screen header={<Header title="Inspection" />} />;
}
