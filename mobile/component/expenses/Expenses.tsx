import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function Expenses() {
  return <Screen header={<Header title="Expenses" />} />;
}
