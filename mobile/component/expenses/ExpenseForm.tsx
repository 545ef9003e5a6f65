import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function ExpenseForm() {
  return <Screen header={<Header title="ExpenseForm" />} />;
}
