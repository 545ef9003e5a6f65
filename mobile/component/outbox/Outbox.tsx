import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function Outbox() {
  return <Screen header={<Header title="Outbox" />} />;
}
