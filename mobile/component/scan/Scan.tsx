import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function Scan() {
  return <Screen header={<Header title="Scan" />} />;
}
