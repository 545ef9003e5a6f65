import { expect, test } from 'vitest';
import { applyNoteWrite, type NoteWrite } from './thread';

const AUTHOR = { id: 'carmen', name: 'Carmen Vidal' };
const CREATED_AT = '2027-01-07T08:00:00.000+01:00';
const EDITED_AT = '2027-01-07T09:00:00.000+01:00';

const createWrite = (op: NoteWrite['op'], text: string, at = CREATED_AT): NoteWrite => ({
  op,
  payload: { id: 'note', consignmentId: 'consignment', text, at },
});
const thread = applyNoteWrite([], createWrite('create', 'Dock 4'), AUTHOR);

test('a create appends a note by the author', () => {
  expect(thread).toMatchObject([{ text: 'Dock 4', authorName: 'Carmen Vidal', editedAt: null }]);
});

test('a create that the server has already applied adds no duplicate', () => {
  expect(applyNoteWrite(thread, createWrite('create', 'Dock 4'), AUTHOR)).toEqual(thread);
});

test('an update changes the text and keeps the creation time', () => {
  expect(applyNoteWrite(thread, createWrite('update', 'Dock 5', EDITED_AT), AUTHOR)).toMatchObject([
    { text: 'Dock 5', createdAt: CREATED_AT, editedAt: EDITED_AT },
  ]);
});

test('a delete removes the note', () => {
  expect(applyNoteWrite(thread, createWrite('delete', 'Dock 4'), AUTHOR)).toEqual([]);
});
