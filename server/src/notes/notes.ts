import { randomUUID } from 'node:crypto';
import type { Note, NoteReply } from '@arriero/core/notes/note';
import { Refusal } from '@arriero/core/refusal';
import { sql } from 'kysely';
import type { CompanyScope } from '../database/database';
import { OFFICE, recordChanges } from '../feed/changes';
import { found } from '../http/errors';

/** A note, as named by the supervisor who wants to write it. */
export interface NoteKey {
  consignmentId: string;
  id: string;
  authorId: string;
}

async function requireConsignment({ db, companyId }: CompanyScope, id: string): Promise<void> {
  const query = db.selectFrom('consignment').select('id');
  found(await query.where((row) => row.and({ companyId, id })).executeTakeFirst(), 'consignment');
}

const selectThread = ({ db, companyId }: CompanyScope, consignmentId: string) =>
  db
    .selectFrom('note')
    .innerJoin('appUser as author', (join) =>
      join.on('author.companyId', '=', companyId).onRef('author.id', '=', 'authorId'),
    )
    .select([
      'note.id',
      'consignmentId',
      'authorId',
      'name as authorName',
      'text',
      'createdAt',
      'editedAt',
    ])
    .where('note.companyId', '=', companyId)
    .where('consignmentId', '=', consignmentId);

async function getOwnNote(scope: CompanyScope, { consignmentId, id, authorId }: NoteKey) {
  const query = selectThread(scope, consignmentId).where('note.id', '=', id);
  const row = found(await query.executeTakeFirst(), 'note');
  if (row.authorId !== authorId) throw new Refusal('forbidden', 'Only its author changes a note');
  return row;
}
type NoteRow = Awaited<ReturnType<typeof getOwnNote>>;

const toReply = ({ text, createdAt, editedAt, ...row }: NoteRow): NoteReply =>
  text === null
    ? { id: row.id, deleted: true }
    : {
        ...row,
        text,
        createdAt: createdAt.toISOString(),
        editedAt: editedAt?.toISOString() ?? null,
      };

/** The office's pull lists the consignment again, unchanged. No driver's does. */
const tellOffice = (scope: CompanyScope, { consignmentId }: NoteKey) =>
  recordChanges(scope, [{ audience: OFFICE, entity: 'consignment', id: consignmentId }]);

export async function listNotes(scope: CompanyScope, consignmentId: string): Promise<Note[]> {
  await requireConsignment(scope, consignmentId);
  const rows = await selectThread(scope, consignmentId).orderBy('createdAt').execute();
  return rows.map(toReply).filter((reply) => 'text' in reply);
}

export async function addNote(scope: CompanyScope, key: NoteKey, text: string): Promise<NoteReply> {
  await requireConsignment(scope, key.consignmentId);
  await scope.db
    .insertInto('note')
    .values({ ...key, companyId: scope.companyId, text })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await tellOffice(scope, key);
  return toReply(await getOwnNote(scope, key));
}

/** A null text deletes the note. */
export async function rewriteNote(
  scope: CompanyScope,
  key: NoteKey,
  { text, editId = randomUUID() }: { text: string | null; editId?: string },
): Promise<NoteReply> {
  await scope.db
    .updateTable('note')
    .set({
      text,
      editedAt: sql`case when text = ${text} then edited_at else now() end`,
      editIds: sql`array_append(edit_ids, ${editId})`,
    })
    .where((row) => row.and({ ...key, companyId: scope.companyId }))
    .where('text', 'is not', null)
    .where(sql<boolean>`${editId} <> all(edit_ids)`)
    .execute();
  await tellOffice(scope, key);
  return toReply(await getOwnNote(scope, key));
}
