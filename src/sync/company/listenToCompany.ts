import type {Company, CompanyMember, Role} from '@pitchfolio/domain';
import {
  listenToAssignedDocuments,
  listenToCompanyPlaybooks,
  listenToInviteCodes,
  listenToMembers,
  listenToPlaybookItems,
  type QueryChanges,
  type SnapshotObserver,
} from '../../api/companyListeners';
import {isAccessError} from '../../api/connection';
import type {FirebaseClient} from '../../api/firebaseClient';
import {
  listCachedIds,
  listCachedItemIds,
  listOrphanedCachedItemIds,
} from '../../database/repositories/companyDocuments';
import {replaceInviteCodes} from '../../database/repositories/inviteCodes';
import type {Unsubscribe} from '../../utils/emitter';
import {
  applyMembers,
  applyQueryChanges,
  type CacheContext,
  deleteCachedDocuments,
} from './cacheWrites';
import {listenWithRetry} from './listenWithRetry';

interface ListenerContext extends CacheContext {
  firebase: FirebaseClient;
  companyId: string;
  role: Role;
  /** Runs `write` after every write that was enqueued before it, unless `signal` has aborted. */
  enqueueWrite(write: () => Promise<void>): void;
  reportError(error: unknown): void;
}

function cacheSnapshots<Snapshot>(
  context: ListenerContext,
  openListener: (observer: SnapshotObserver<Snapshot>) => Unsubscribe,
  applySnapshot: (snapshot: Snapshot) => Promise<void>,
): Unsubscribe {
  return listenWithRetry(openListener, {
    onNext: snapshot => context.enqueueWrite(() => applySnapshot(snapshot)),
    onError(error) {
      // A denial normally precedes the news of a removal, a role change or a deleted playbook.
      if (!isAccessError(error)) {
        context.reportError(error);
      }
    },
  });
}

function cachePlaybookItems(context: ListenerContext, playbookId: string): Unsubscribe {
  const {database, firebase, userId} = context;
  return cacheSnapshots<QueryChanges>(
    context,
    observer => listenToPlaybookItems(firebase, playbookId, observer),
    changes =>
      applyQueryChanges(context, 'playbookItems', changes, () =>
        listCachedItemIds(database, userId, playbookId),
      ),
  );
}

function cachePlaybooks(context: ListenerContext): Unsubscribe {
  const {companyId, database, firebase, role, userId} = context;
  const itemListeners = new Map<string, Unsubscribe>();

  function listPlaybookIds(): Promise<string[]> {
    return listCachedIds(database, 'playbooks', userId);
  }

  function updateItemListeners(playbookIds: string[]): void {
    for (const [playbookId, closeListener] of itemListeners) {
      if (!playbookIds.includes(playbookId)) {
        closeListener();
        itemListeners.delete(playbookId);
      }
    }
    for (const playbookId of playbookIds) {
      if (!itemListeners.has(playbookId) && !context.signal.aborted) {
        itemListeners.set(playbookId, cachePlaybookItems(context, playbookId));
      }
    }
  }

  async function deleteOrphanedItems(): Promise<void> {
    await deleteCachedDocuments(
      context,
      'playbookItems',
      await listOrphanedCachedItemIds(database, userId),
    );
  }

  const closePlaybookListener = cacheSnapshots<QueryChanges>(
    context,
    observer => listenToCompanyPlaybooks(firebase, companyId, role, observer),
    async changes => {
      await applyQueryChanges(context, 'playbooks', changes, listPlaybookIds);
      updateItemListeners(await listPlaybookIds());
      // This follows any snapshot that a closed item listener has already enqueued.
      context.enqueueWrite(deleteOrphanedItems);
    },
  );
  return () => {
    closePlaybookListener();
    updateItemListeners([]);
  };
}

function cacheAssignedDocuments(
  context: ListenerContext,
  collection: 'contacts' | 'lists',
): Unsubscribe {
  const {companyId, database, firebase, userId} = context;
  return cacheSnapshots<QueryChanges>(
    context,
    observer => listenToAssignedDocuments(firebase, collection, companyId, observer),
    changes =>
      applyQueryChanges(context, collection, changes, () =>
        listCachedIds(database, collection, userId),
      ),
  );
}

function cacheMembers(context: ListenerContext): Unsubscribe {
  return cacheSnapshots<CompanyMember[]>(
    context,
    observer => listenToMembers(context.firebase, context.companyId, observer),
    members => applyMembers(context, members),
  );
}

function cacheInviteCodes(context: ListenerContext): Unsubscribe {
  return cacheSnapshots<Company['inviteCodes']>(
    context,
    observer => listenToInviteCodes(context.firebase, context.companyId, observer),
    codes => context.database.runTransaction(transaction => replaceInviteCodes(transaction, codes)),
  );
}

/** Mirrors what the user's role can read of their company into SQLite, until `signal` aborts. */
export function listenToCompany(context: ListenerContext): void {
  const unsubscribers = [
    cacheMembers(context),
    ...(context.role === 'admin' ? [cacheInviteCodes(context)] : []),
    cachePlaybooks(context),
    cacheAssignedDocuments(context, 'lists'),
    cacheAssignedDocuments(context, 'contacts'),
  ];
  context.signal.addEventListener('abort', () =>
    unsubscribers.forEach(unsubscribe => unsubscribe()),
  );
}
