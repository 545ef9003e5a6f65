import { applyNoteWrite } from '@/services/office/thread';
import { useAppSelector } from '@/store/hooks';
import { selectUnsentNoteWrites } from '@/store/officeSelectors';
import { useGetThreadQuery } from '@/store/officeSlice';
import { selectUser } from '@/store/sessionSlice';

/** A consignment's internal notes, newest first, with this user's queued writes applied. */
export function useThread(consignmentId: string) {
  const query = useGetThreadQuery(consignmentId);
  const user = useAppSelector(selectUser);
  const unsentWrites = useAppSelector(selectUnsentNoteWrites).filter(
    ({ payload }) => payload.consignmentId === consignmentId,
  );
  const serverNotes = query.data?.notes ?? [];
  const notes = user
    ? unsentWrites.reduce((thread, write) => applyNoteWrite(thread, write, user), serverNotes)
    : [];

  return {
    query,
    canWrite: user?.role === 'supervisor',
    notes: [...notes].reverse().map((note) => ({
      ...note,
      isOwn: note.authorId === user?.id,
      isUnsent: unsentWrites.some(({ payload }) => payload.id === note.id),
    })),
  };
}

export type ThreadView = ReturnType<typeof useThread>;
