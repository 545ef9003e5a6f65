import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function SavedSignature() {
  return <Screen header={<Header title="SavedSignature" />} />;
}
