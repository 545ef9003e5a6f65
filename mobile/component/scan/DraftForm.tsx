import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function DraftForm() {
  return <Screen header={<Header title="DraftForm" />} />;
}
