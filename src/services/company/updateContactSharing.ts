import type {User} from '@pitchfolio/domain';
import type {Transaction} from '../../database/database';
import {
  dequeueMismatchedContacts,
  hasPendingSharingChecks,
} from '../../database/repositories/contactSharing';
import {updateDocuments, WRITE_CHUNK_SIZE} from '../../database/writes';
import {yieldToEventLoop} from '../../utils/chunks';
import type {ServiceContext} from '../context';
import {buildSharingFields, runAssignmentTransaction} from './assignment';

/** Shares or withdraws up to WRITE_CHUNK_SIZE contacts, and returns their number. */
async function updateNextChunk(transaction: Transaction, user: User): Promise<number> {
  const contacts = await dequeueMismatchedContacts(transaction, user, WRITE_CHUNK_SIZE);
  await updateDocuments(
    transaction,
    'contacts',
    contacts.map(contact => ({
      document: contact,
      changes: {...buildSharingFields(user, !contact.sharedWithCompany), isDirectlyAssigned: false},
    })),
  );
  return contacts.length;
}

/**
 * Shares each of the user's contacts that is in an assigned list, and withdraws each that is
 * absorbed or that nothing assigns. It checks only contacts that were touched since its last run.
 */
export async function updateContactSharing(
  context: ServiceContext,
  onProgress?: (updatedCount: number) => void,
): Promise<void> {
  // During the first download, a contact can be stored before the list that assigns it.
  if (!context.sync.getStatus().isRestored || !(await hasPendingSharingChecks(context.database))) {
    return;
  }
  let updatedCount = 0;
  let chunkSize: number;
  do {
    chunkSize = await runAssignmentTransaction(context, updateNextChunk);
    updatedCount += chunkSize;
    onProgress?.(updatedCount);
    await yieldToEventLoop();
  } while (chunkSize === WRITE_CHUNK_SIZE);
}
