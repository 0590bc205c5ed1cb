import {
  findShareRecord,
  listFailedShareIds,
  type ShareRecord,
} from '../../database/repositories/shareRecords';
import {listPendingShareIds} from '../../database/repositories/shares';
import type {Unsubscribe} from '../../utils/emitter';
import {createSerialRunner} from '../../utils/serialRunner';
import type {ServiceContext} from '../context';
import {reportError} from '../reportError';

/** Calls `listener` when a pending share has been sent, and when any share has failed. */
export function watchShareOutcomes(
  {database}: ServiceContext,
  listener: (record: ShareRecord) => void,
): Unsubscribe {
  let previous: {pendingIds: Set<string>; failedIds: Set<string>} | undefined;

  async function reportOutcomes(): Promise<void> {
    const current = await database.runTransaction(async transaction => ({
      pendingIds: new Set(await listPendingShareIds(transaction)),
      failedIds: new Set(await listFailedShareIds(transaction)),
    }));
    const {pendingIds, failedIds} = previous ?? current;
    previous = current;

    const changedIds = new Set([
      ...[...pendingIds].filter(id => !current.pendingIds.has(id)),
      ...[...current.failedIds].filter(id => !failedIds.has(id)),
    ]);
    for (const shareId of changedIds) {
      const record = await findShareRecord(database, shareId);
      if (record) {
        listener(record);
      }
    }
  }

  const requestCheck = createSerialRunner(() =>
    reportOutcomes().catch(error => reportError('Share outcome check', error)),
  );
  void requestCheck();
  return database.subscribe(changedTables => changedTables.has('shares') && requestCheck());
}
