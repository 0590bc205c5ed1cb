import type {Contact} from '@pitchfolio/domain';
import {findFilesContaining} from '../../../__tests__/support/databaseFiles';
import {
  buildTestEmail,
  createTestContext,
  insertTestContact,
  type TestContext,
} from '../../../__tests__/support/testContext';
import {listHistorySummaries} from '../../../__tests__/support/testTasks';
import {listHistoryEntries} from '../../database/repositories/history';
import {listRecentNotes} from '../../database/repositories/notes';
import {mergeDuplicates} from '../duplicates/mergeDuplicates';
import {deleteRecord} from '../tasks/deleteRecord';
import {createNote} from './createNote';
import {openNoteDraft, storeNoteDraft, submitNoteDraft} from './noteDrafts';
import {updateNote} from './updateNote';

let context: TestContext;
let contact: Contact;

beforeEach(async () => {
  context = await createTestContext();
  contact = await insertTestContact(context, {emails: [buildTestEmail('ana@fern.example')]});
});

async function typeDraft(body: string, noteId?: string) {
  const draft = (await openNoteDraft(context, contact.id, noteId))!;
  await storeNoteDraft(context, draft, body);
  return draft;
}

describe('createNote', () => {
  it('keeps line breaks in the note and puts its summary on one line', async () => {
    const note = await createNote(context, contact.id, '  Wants a pilot\n\nTwo clinics ');

    expect(note.body).toBe('Wants a pilot\n\nTwo clinics');
    expect(await listHistorySummaries(context, contact.id)).toEqual(['Wants a pilot Two clinics']);
  });

  it('stores a note of 50,000 characters whole', async () => {
    await createNote(context, contact.id, 'x'.repeat(50_000));

    const [note] = await listRecentNotes(context.database, contact.id, 1);
    expect(note.body).toHaveLength(50_000);
  });

  it.each([
    ['Type or dictate a note.', ' \n '],
    ['Use 50,000 characters or fewer.', 'x'.repeat(50_001)],
  ])('refuses with "%s"', async (message, body) => {
    await expect(createNote(context, contact.id, body)).rejects.toThrow(message);
  });
});

describe('updateNote', () => {
  it('leaves none of the old text in the history or its search', async () => {
    const note = await createNote(context, contact.id, 'Moving to Zanzibar');

    await updateNote(context, note.id, 'Staying in Leeds');

    expect(await listHistorySummaries(context, contact.id)).toEqual(['Staying in Leeds']);
    expect(await listHistoryEntries(context.database, {searchQuery: 'zanzibar'}, 1)).toEqual([]);
  });
});

describe('deleteRecord', () => {
  it('leaves no text of a note, its edits or its draft in the database files', async () => {
    const note = await createNote(context, contact.id, 'Moving to Zanzibar');
    await updateNote(context, note.id, 'Moved to Zanzibar');
    await typeDraft('Leaving Zanzibar', note.id);

    await deleteRecord(context, 'notes', note.id);

    expect(findFilesContaining(context.databaseDirectory, 'Zanzibar')).toEqual([]);
  });
});

describe('note drafts', () => {
  it('keeps the draft of a new note apart from the draft of an edit', async () => {
    const note = await createNote(context, contact.id, 'Saved');
    await typeDraft('New');
    await typeDraft('Edited', note.id);

    expect((await openNoteDraft(context, contact.id))?.restoredBody).toBe('New');
    expect((await openNoteDraft(context, contact.id, note.id))?.restoredBody).toBe('Edited');
  });

  it('drops a draft whose text has been cleared', async () => {
    await typeDraft('Wants');

    await typeDraft('');

    expect((await openNoteDraft(context, contact.id))?.restoredBody).toBeNull();
  });

  it('drops the draft once the note is saved', async () => {
    const draft = await typeDraft('Wants a pilot');

    await submitNoteDraft(context, draft, 'Wants a pilot');

    expect((await openNoteDraft(context, contact.id))?.restoredBody).toBeNull();
  });

  it('keeps the draft when the note is refused', async () => {
    const body = 'x'.repeat(50_001);
    const draft = await typeDraft(body);

    await expect(submitNoteDraft(context, draft, body)).rejects.toThrow('50,000');

    expect((await openNoteDraft(context, contact.id))?.restoredBody).toBe(body);
  });

  it('stores no draft of a note that was deleted while its editor was open', async () => {
    const note = await createNote(context, contact.id, 'Moving to Zanzibar');
    const draft = await typeDraft('Moving to Zanzibar in', note.id);
    await deleteRecord(context, 'notes', note.id);

    await storeNoteDraft(context, draft, 'Moving to Zanzibar in May');

    expect(findFilesContaining(context.databaseDirectory, 'Zanzibar')).toEqual([]);
  });

  it('offers the draft of an absorbed contact on the survivor', async () => {
    await typeDraft('Wants a pilot');
    const survivor = await insertTestContact(context, {emails: contact.emails, createdAt: 1});
    await mergeDuplicates(context);

    const draft = await openNoteDraft(context, survivor.id);

    expect(draft).toMatchObject({contactId: survivor.id, restoredBody: 'Wants a pilot'});
  });
});
