import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function AddReservation() {
  return <Screen header={<Header title="AddReservation" />} />;
}
