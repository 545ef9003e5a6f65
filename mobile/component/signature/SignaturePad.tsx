import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function SignaturePad() {
  return <Screen header={<Header title="SignaturePad" />} />;
}
