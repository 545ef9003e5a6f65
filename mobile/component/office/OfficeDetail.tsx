import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function OfficeDetail() {
  return <Screen header={<Header title="OfficeDetail" />} />;
}
