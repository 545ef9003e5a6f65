import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function OfficeConsignments() {
  return <Screen header={<Header title="OfficeConsignments" />} />;
}
