import { id } from '@arriero/core/fields';
import {
  newNoteSchema,
  noteEditSchema,
  noteReplySchema,
  threadSchema,
} from '@arriero/core/notes/note';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { STAFF } from '../http/access';
import { idParams, type Routes } from '../http/routes';
import { addNote, listNotes, rewriteNote } from './notes';

const noteParams = idParams.extend({ noteId: id });

const keyOf = ({ params, user }: FastifyRequest<{ Params: z.infer<typeof noteParams> }>) => ({
  consignmentId: params.id,
  id: params.noteId,
  authorId: user.id,
});

export const noteRoutes: Routes = async (app) => {
  const config = { roles: ['supervisor'] } as const;
  const response = { 200: noteReplySchema };

  app.get(
    '/consignments/:id/notes',
    {
      config: { roles: STAFF },
      schema: {
        summary: "A consignment's internal notes, oldest first",
        params: idParams,
        response: { 200: threadSchema },
      },
    },
    async (request) => ({
      notes: await request.inCompany((scope) => listNotes(scope, request.params.id)),
    }),
  );

  app.post(
    '/consignments/:id/notes',
    {
      config,
      schema: { summary: 'Add an internal note', params: idParams, body: newNoteSchema, response },
    },
    (request) => {
      const { params, body, user } = request;
      const key = { consignmentId: params.id, id: body.id, authorId: user.id };
      return request.inCompany((scope) => addNote(scope, key, body.text));
    },
  );

  app.put(
    '/consignments/:id/notes/:noteId',
    {
      config,
      schema: {
        summary: "Edit one's own note",
        params: noteParams,
        body: noteEditSchema,
        response,
      },
    },
    (request) => request.inCompany((scope) => rewriteNote(scope, keyOf(request), request.body)),
  );

  app.delete(
    '/consignments/:id/notes/:noteId',
    { config, schema: { summary: "Delete one's own note", params: noteParams, response } },
    (request) => request.inCompany((scope) => rewriteNote(scope, keyOf(request), { text: null })),
  );
};
