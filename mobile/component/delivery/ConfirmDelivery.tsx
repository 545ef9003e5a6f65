import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function ConfirmDelivery() {
  return <Screen header={<Header title="ConfirmDelivery" />} />;
}
