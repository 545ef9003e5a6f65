import type { ScreenProps } from '@/app/routes';
import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';
import { selectConsignment } from '@/store/consignmentsSlice';
import { useAppSelector } from '@/store/hooks';
import { NotePane } from './NotePane';
import { SharePdfButton } from './SharePdfButton';

export function NoteViewer({ route }: ScreenProps<'NoteViewer'>) {
  const { consignmentId } = route.params;
  const consignment = useAppSelector((state) => selectConsignment(state, consignmentId));
  if (!consignment) return null;
  return (
    <Screen
      scroll={false}
      header={<Header title="e-CMR" />}
      footer={<SharePdfButton variant="primary" consignment={consignment} />}
    >
      <NotePane consignment={consignment} />
    </Screen>
  );
}
