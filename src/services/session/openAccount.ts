import {type Database, openDatabase} from '../../database/database';
import {findDeviceState, storeDeviceState} from '../../database/repositories/deviceState';
import {createSyncEngine} from '../../sync/syncEngine';
import {createId} from '../../utils/ids';
import type {ServiceContext} from '../context';
import {reconcileAccount} from '../reconciliation/reconcileAccount';
import {reportError} from '../reportError';
import {BACKGROUND_JOBS} from './backgroundJobs';

export type AccountDependencies = Pick<ServiceContext, 'adapters' | 'firebase' | 'showNotice'>;

export interface OpenAccount {
  context: ServiceContext;
  /** Stops sync and the background jobs, and closes the database. */
  close(): Promise<void>;
}

const INSTALL_ID_KEY = 'installId';

export function getDatabaseFileName(userId: string): string {
  return `pitchfolio-${userId}.sqlite`;
}

function getOrCreateInstallId(database: Database): Promise<string> {
  return database.runTransaction(async transaction => {
    const storedId = await findDeviceState<string>(transaction, INSTALL_ID_KEY);
    if (storedId) {
      return storedId;
    }
    const installId = createId();
    await storeDeviceState(transaction, INSTALL_ID_KEY, installId);
    return installId;
  });
}

async function startAccount(
  dependencies: AccountDependencies,
  userId: string,
  database: Database,
): Promise<OpenAccount> {
  const {adapters, firebase, showNotice} = dependencies;
  const installId = await getOrCreateInstallId(database);
  const sync = await createSyncEngine({
    userId,
    installId,
    database,
    firebase,
    network: adapters.network,
    reconcile: () => reconcileAccount(context),
    reportDroppedEdit: message => showNotice({tone: 'info', message}),
    reportError: error => reportError('Sync', error),
  });
  const context: ServiceContext = {...dependencies, userId, installId, database, sync};

  const unsubscribers = [...BACKGROUND_JOBS.map(startJob => startJob(context)), sync.start()];
  return {
    context,
    close() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      return database.close();
    },
  };
}

/** Opens the database of `userId` and starts its sync. It waits for no network request. */
export async function openAccount(
  dependencies: AccountDependencies,
  userId: string,
): Promise<OpenAccount> {
  const database = await openDatabase(dependencies.adapters.sqlite, getDatabaseFileName(userId));
  try {
    return await startAccount(dependencies, userId, database);
  } catch (error) {
    // The phone's SQLite driver refuses to open a file twice, so a retry needs it closed.
    await database.close();
    throw error;
  }
}
