import type {Playbook} from '@pitchfolio/domain';
import {companyStrings} from '../../constants/strings/company';
import type {Transaction} from '../../database/database';
import {deleteDocumentRows} from '../../database/documentRows';
import {findDocument} from '../../database/documents';
import {
  deletePlaybookTombstones,
  listPublishedPlaybooks,
} from '../../database/repositories/companyDocuments';
import {
  deleteOutboxEntries,
  deleteOutboxEntriesOfDocuments,
  listDeniedEntries,
  listEntriesOfDocuments,
} from '../../database/repositories/outbox';
import {listPlaybookItems} from '../../database/repositories/playbookItems';
import {markDocumentsStale} from '../../database/repositories/staleDocuments';
import type {ServiceContext} from '../context';
import {copyPlaybook} from '../playbooks/copyPlaybook';
import {reportError} from '../reportError';

/** Drops documents from this phone only. Sync fetches back any that the user can still read. */
async function evictDocuments(
  transaction: Transaction,
  collection: 'playbooks' | 'playbookItems',
  ids: string[],
): Promise<void> {
  await deleteOutboxEntriesOfDocuments(transaction, collection, ids);
  await deleteDocumentRows(transaction, collection, ids);
  await markDocumentsStale(
    transaction,
    ids.map(documentId => ({collection, documentId})),
    {isUnreadable: false},
  );
}

async function releasePlaybook(context: ServiceContext, playbook: Playbook): Promise<void> {
  const {database} = context;
  const itemIds = (await listPlaybookItems(database, playbook.id)).map(item => item.id);
  const unsyncedEntries = [
    ...(await listEntriesOfDocuments(database, 'playbooks', [playbook.id])),
    ...(await listEntriesOfDocuments(database, 'playbookItems', itemIds)),
  ];
  if (unsyncedEntries.length > 0) {
    const copy = await copyPlaybook(context, playbook.id);
    context.showNotice({tone: 'info', message: companyStrings.formatPlaybookCopyNotice(copy.name)});
  }

  await database.runTransaction(async transaction => {
    await evictDocuments(transaction, 'playbookItems', itemIds);
    await evictDocuments(transaction, 'playbooks', [playbook.id]);
  });
  context.sync.syncNow().catch(error => reportError('Playbook refetch', error));
}

/** The server denies a deletion only when the document has passed to another owner. */
async function dropDeniedDeletions(transaction: Transaction): Promise<void> {
  const entries = (await listDeniedEntries(transaction)).filter(
    ({collection, operation}) =>
      operation === 'delete' && (collection === 'playbooks' || collection === 'playbookItems'),
  );
  if (entries.length > 0) {
    await deleteOutboxEntries(transaction, entries);
    await deletePlaybookTombstones(
      transaction,
      entries.map(entry => entry.documentId),
    );
  }
}

/**
 * Drops the company playbooks of a former admin. They have passed to another admin, which no
 * download reports. Edits that can no longer upload are kept in a personal copy.
 */
export async function releaseCompanyPlaybooks(context: ServiceContext): Promise<void> {
  const playbooks = await listPublishedPlaybooks(context.database, context.userId);
  const user = await findDocument(context.database, 'users', context.userId);
  // A first download can store playbooks before the user's document.
  if (!user) {
    return;
  }
  for (const playbook of playbooks) {
    if (user.role !== 'admin' || user.companyId !== playbook.companyId) {
      await releasePlaybook(context, playbook);
    }
  }
  await context.database.runTransaction(dropDeniedDeletions);
}
