import {getTokenIssueTime} from '../api/connection';
import {runBulkWrites} from '../database/bulkWrites';
import {findDeviceState, storeDeviceState} from '../database/repositories/deviceState';
import {listDocumentsToRefetch} from '../database/repositories/staleDocuments';
import {countDocumentsToDownload, downloadCollection, refetchDocuments} from './download';
import type {DownloadState} from './downloadState';
import type {StatusTracker} from './statusTracker';
import type {SyncContext} from './syncContext';
import {uploadOutbox} from './upload';

const IS_RESTORED_KEY = 'isRestored';

export async function readIsRestored(context: SyncContext): Promise<boolean> {
  return (await findDeviceState<boolean>(context.database, IS_RESTORED_KEY)) ?? false;
}

/**
 * Downloads until `changedCollections` is empty. Listeners add to it meanwhile, so the download
 * does not end with half of another phone's batch.
 */
async function downloadChanges(
  context: SyncContext,
  tracker: StatusTracker,
  state: DownloadState,
): Promise<void> {
  function recordPage(documentCount: number): void {
    tracker.update({isServerReachable: true});
    const {isRestored, restoreProgress} = tracker.getConditions();
    if (!isRestored) {
      const completedCount = restoreProgress.completedCount + documentCount;
      const totalCount = Math.max(restoreProgress.totalCount ?? 0, completedCount);
      tracker.update({restoreProgress: {completedCount, totalCount}});
    }
  }

  state.serverClock.observeTime(await getTokenIssueTime(context.firebase));
  await refetchDocuments(context, await listDocumentsToRefetch(context.database));
  while (state.changedCollections.size > 0) {
    const downloads = [...state.changedCollections].map(collection =>
      downloadCollection(context, state, collection, recordPage),
    );
    state.changedCollections.clear();
    // After one fails, the others must end too before the next cycle uploads.
    await Promise.allSettled(downloads);
    await Promise.all(downloads);
  }
}

async function restoreAccount(
  context: SyncContext,
  tracker: StatusTracker,
  state: DownloadState,
): Promise<void> {
  const totalCount = await countDocumentsToDownload(context);
  tracker.update({restoreProgress: {completedCount: 0, totalCount}});
  await runBulkWrites(context.database, () => downloadChanges(context, tracker, state));
  await context.database.runTransaction(transaction =>
    storeDeviceState(transaction, IS_RESTORED_KEY, true),
  );
  tracker.update({isRestored: true});
}

/**
 * Uploads, downloads and reconciles until nothing waits for upload. The steps never overlap, so a
 * download can tell exactly which local edits the server lacks.
 */
export async function runSyncCycle(
  context: SyncContext,
  tracker: StatusTracker,
  state: DownloadState,
): Promise<void> {
  do {
    await uploadOutbox(context, batch =>
      batch.forEach(entry => state.changedCollections.add(entry.collection)),
    );
    if (tracker.getConditions().isRestored) {
      await downloadChanges(context, tracker, state);
    } else {
      await restoreAccount(context, tracker, state);
    }
    await context.reconcile();
    await tracker.refreshCounts();
  } while (tracker.getConditions().pendingCount > 0);
}
