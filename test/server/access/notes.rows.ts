import { randomUUID } from 'node:crypto';
import { STAFF, type Rows, type World } from './world';

const newNote = () => ({ id: randomUUID(), text: 'Llamar al muelle' });

async function writtenNote({ supervisor, inTransit: { id } }: World) {
  const note = newNote();
  await supervisor.post(`/consignments/${id}/notes`, note);
  return { params: { id, noteId: note.id } };
}

export default {
  'GET /consignments/:id/notes': { roles: STAFF, sample: writtenNote },
  'POST /consignments/:id/notes': {
    roles: ['supervisor'],
    sample: ({ inTransit: { id } }) => ({ params: { id }, body: newNote() }),
  },
  'PUT /consignments/:id/notes/:noteId': {
    roles: ['supervisor'],
    sample: async (world) => ({ ...(await writtenNote(world)), body: { text: 'Ya avisado' } }),
  },
  'DELETE /consignments/:id/notes/:noteId': { roles: ['supervisor'], sample: writtenNote },
} satisfies Rows;
