import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function ChangePassword() {
  return <Screen header={<Header title="ChangePassword" />} />;
}
