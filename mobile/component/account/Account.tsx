import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function Account() {
  return <Screen header={<Header title="Account" />} />;
}
