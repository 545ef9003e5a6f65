import { isActive } from '@arriero/core/consignment/status';
import { latestPositionsSchema } from '@arriero/core/location/position';
import { newNoteSchema, noteEditSchema } from '@arriero/core/notes/note';
import { parseOrRefuse, Refusal } from '@arriero/core/refusal';
import { found, STAFF, type Call, type Routes } from './company';

function ownNote({ company, account }: Call, id: string) {
  const note = found(company.notes.get(id));
  if (note.authorId !== account.user.id) throw new Refusal('forbidden', 'Not your note');
  return note;
}

const replyWith = (note: ReturnType<typeof ownNote>) =>
  note.deleted ? { id: note.id, deleted: true } : note;

function addNote(call: Call) {
  const { company, account, params, body } = call;
  const { id, text } = parseOrRefuse(newNoteSchema, body);
  const note = {
    id,
    text,
    consignmentId: found(company.consignments.get(params.id!)).id,
    authorId: account.user.id,
    authorName: account.user.name,
    createdAt: new Date().toISOString(),
    editedAt: null,
  };
  if (!company.notes.has(id)) company.notes.set(id, note);
  return replyWith(ownNote(call, id));
}

const rewriteNote = (call: Call, change: object) =>
  replyWith(Object.assign(ownNote(call, call.params.noteId!), change));

function latestPositions({ company }: Call) {
  const now = new Date().toISOString();
  const newestFirst = [...company.positions.values()].sort(
    (a, b) => Date.parse(b.recordedAt) - Date.parse(a.recordedAt),
  );
  const trucks = [...company.consignments.values()]
    .filter(({ status }) => isActive(status))
    .map((trip) => {
      const newest = newestFirst.find(({ consignmentId }) => consignmentId === trip.id);
      const position = newest ? { ...newest, receivedAt: now } : null;
      return { ...trip, consignmentId: trip.id, position };
    });
  return latestPositionsSchema.parse({ trucks, now });
}

export const officeRoutes: Routes = {
  'GET /positions/latest': [STAFF, latestPositions],
  'GET /consignments/:id/notes': [
    STAFF,
    ({ company, params }) => ({
      notes: [...company.notes.values()].filter(
        ({ consignmentId, deleted }) => consignmentId === params.id && !deleted,
      ),
    }),
  ],
  'POST /consignments/:id/notes': [['supervisor'], addNote],
  'PUT /consignments/:id/notes/:noteId': [
    ['supervisor'],
    (call) => {
      const { text } = parseOrRefuse(noteEditSchema, call.body);
      return rewriteNote(call, { text, editedAt: new Date().toISOString() });
    },
  ],
  'DELETE /consignments/:id/notes/:noteId': [
    ['supervisor'],
    (call) => rewriteNote(call, { deleted: true }),
  ],
};
