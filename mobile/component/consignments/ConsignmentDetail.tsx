import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function ConsignmentDetail() {
  return <Screen header={<Header title="ConsignmentDetail" />} />;
}
