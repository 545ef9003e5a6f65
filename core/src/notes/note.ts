import { z } from 'zod';
import { id, instant, requiredText } from '../fields';
import { LIMITS } from '../limits';

/** A supervisor's remark for the office. It is no part of the document, and no driver sees it. */
export const noteSchema = z.object({
  id,
  consignmentId: id,
  authorId: id,
  authorName: z.string(),
  text: requiredText(LIMITS.remarkCharacters),
  createdAt: instant,
  editedAt: instant.nullable(),
});
export type Note = z.infer<typeof noteSchema>;

export const newNoteSchema = noteSchema.pick({ id: true, text: true });
export const noteEditSchema = noteSchema.pick({ text: true }).extend({
  /** An edit that names itself is applied once, so a delayed copy cannot undo a later edit. */
  editId: id.optional(),
});

/** The reply to any write. Once deleted, a note stays deleted whatever is replayed. */
export const noteReplySchema = z.union([noteSchema, z.object({ id, deleted: z.literal(true) })]);
export type NoteReply = z.infer<typeof noteReplySchema>;

/** Oldest first. */
export const threadSchema = z.object({ notes: z.array(noteSchema) });
