import { subscribeToChanges } from '@/services/office/changeSubscription';
import { applyNoteWrite, type NoteWrite } from '@/services/office/thread';
import { stampOf } from '@/services/runtime';
import { officeSlice } from './officeSlice';
import type { AppDispatch } from './store';
import { createUserThunk, type ThunkExtra } from './thunk';

const { invalidateTags, updateQueryData } = officeSlice.util;

/** Invalidates the office queries as the server reports changes. Returns the unsubscribe function. */
export const startLiveUpdates =
  () =>
  (dispatch: AppDispatch, _getState: unknown, { sessions }: ThunkExtra) =>
    subscribeToChanges(sessions.services, (consignmentIds) => {
      if (consignmentIds === 'all') {
        dispatch(invalidateTags(['list', 'consignment', 'drivers']));
      } else {
        const tags = consignmentIds.map((id) => ({ type: 'consignment' as const, id }));
        dispatch(invalidateTags(['list', ...tags]));
      }
    });

interface NoteRequest {
  op: NoteWrite['op'];
  consignmentId: string;
  /** Absent for a new note. */
  id?: string;
  text: string;
}

export const writeNote = createUserThunk(
  'office/writeNote',
  async ({ op, id, consignmentId, text }: NoteRequest, { services, runtime, dispatch }) => {
    const stamp = stampOf(runtime);
    const payload = { id: id ?? stamp.id, at: stamp.at, consignmentId, text };
    await services.work.writeNote(op, payload);
    // Keeps the write visible between its removal from the outbox and the thread's next refetch.
    dispatch(
      updateQueryData('getThread', consignmentId, (thread) => {
        thread.notes = applyNoteWrite(thread.notes, { op, payload }, services.user);
      }),
    );
  },
);
