import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';

export function NoteViewer() {
  return <Screen header={<Header title="NoteViewer" />} />;
}
