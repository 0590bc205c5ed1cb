import {type Contact, type ContactDraft, getContactDetails} from '@pitchfolio/domain';
import type {Transaction} from '../../database/database';
import {
  findImportedContacts,
  listNotesOfContacts,
  storeImportedDrafts,
} from '../../database/repositories/importedDrafts';
import {insertDocuments} from '../../database/writes';
import {hashText} from '../../utils/hashText';
import {mapInTimeSlices} from '../../utils/timeSlices';
import type {ServiceContext} from '../context';
import {buildNoteDocuments} from '../notes/createNote';
import {
  importNewContacts,
  type ImportOptions,
  type ImportResult,
  type ImportRun,
  runImport,
  storeDrafts,
} from './importRun';

interface ImportRow {
  draft: ContactDraft;
  /** Recognises the row in a later import, even after its contact was edited or merged. */
  fingerprint: string;
}

/** Returns the contact of each row's fingerprint, storing the rows that are imported for the first time. */
async function storeRows(
  context: ServiceContext,
  transaction: Transaction,
  run: ImportRun,
  rows: ImportRow[],
): Promise<Map<string, Contact>> {
  const contactsByFingerprint = await findImportedContacts(
    transaction,
    rows.map(row => row.fingerprint),
  );
  contactsByFingerprint.forEach(contact => run.claimedIds.add(contact.id));

  const newRows = rows.filter(row => !contactsByFingerprint.has(row.fingerprint));
  if (newRows.length > 0) {
    const contacts = await storeDrafts(
      context,
      transaction,
      run,
      newRows.map(row => row.draft),
    );
    newRows.forEach((row, index) => contactsByFingerprint.set(row.fingerprint, contacts[index]));
    await storeImportedDrafts(
      transaction,
      newRows.map((row, index) => [row.fingerprint, contacts[index].id]),
    );
  }
  return contactsByFingerprint;
}

async function storeNotes(
  context: ServiceContext,
  transaction: Transaction,
  rows: ImportRow[],
  contactsByFingerprint: Map<string, Contact>,
): Promise<void> {
  const rowNotes = rows.flatMap(({draft, fingerprint}) => {
    const contact = contactsByFingerprint.get(fingerprint);
    const body = draft.note?.trim();
    return contact && body ? [{contact, body, key: `${contact.id} ${body}`}] : [];
  });
  const storedNotes = await listNotesOfContacts(
    transaction,
    rowNotes.map(({contact}) => contact.id),
  );
  const knownKeys = new Set(storedNotes.map(note => `${note.contactId} ${note.body}`));
  const documents = rowNotes
    .filter(({key}) => !knownKeys.has(key) && knownKeys.add(key))
    .map(({contact, body}) => buildNoteDocuments(context, contact, body));

  await insertDocuments(
    transaction,
    'notes',
    documents.map(({note}) => note),
  );
  await insertDocuments(
    transaction,
    'history',
    documents.map(({historyItem}) => historyItem),
  );
}

/** Stores `drafts` with their notes and merges duplicates. Importing them again changes nothing. */
export async function importContactDrafts(
  context: ServiceContext,
  drafts: ContactDraft[],
  options: ImportOptions = {},
): Promise<ImportResult> {
  const occurrenceCounts = new Map<string, number>();

  function buildRow(draft: ContactDraft): ImportRow {
    const hash = hashText(JSON.stringify(Object.values(getContactDetails(draft))));
    const occurrenceCount = (occurrenceCounts.get(hash) ?? 0) + 1;
    occurrenceCounts.set(hash, occurrenceCount);
    return {draft, fingerprint: `${hash}-${occurrenceCount}`};
  }

  const {result} = await runImport(context, drafts.length, options, run =>
    importNewContacts(
      context,
      run,
      drafts,
      draft => draft,
      async chunk => {
        const rows = await mapInTimeSlices(chunk, buildRow);
        await context.database.runTransaction(async transaction => {
          const contactsByFingerprint = await storeRows(context, transaction, run, rows);
          await storeNotes(context, transaction, rows, contactsByFingerprint);
        });
      },
    ),
  );
  return result;
}
