import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function SignIn() {
  return <Screen header={<Header title="SignIn" />} />;
}
