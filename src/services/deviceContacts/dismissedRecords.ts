import {type DeviceRecordContent, getDeviceRecognitionKeys} from '@pitchfolio/domain';
import type {Database} from '../../database/database';
import {
  dismissDeviceLinks,
  listDismissedKeyHashes,
  listLinksOfDeletedContacts,
} from '../../database/repositories/deviceLinks';
import {WRITE_CHUNK_SIZE} from '../../database/writes';
import {hashText} from '../../utils/hashText';
import {filterInTimeSlices, mapInTimeSlices} from '../../utils/timeSlices';
import type {DeviceEntry} from './compareAddressBook';

function getKeyHashes(recordId: string, record: DeviceRecordContent): string[] {
  return getDeviceRecognitionKeys(recordId, record).map(hashText);
}

/** Reduces the links of deleted contacts to hashes that still recognise their records. */
export async function dismissRecordsOfDeletedContacts(database: Database): Promise<void> {
  const links = await listLinksOfDeletedContacts(database, WRITE_CHUNK_SIZE);
  if (links.length > 0) {
    const keyHashes = await mapInTimeSlices(links, link =>
      getKeyHashes(link.recordId, JSON.parse(link.snapshot)),
    );
    const linkIds = links.map(link => link.linkId);
    await database.runTransaction(transaction =>
      dismissDeviceLinks(transaction, linkIds, keyHashes.flat()),
    );
    await dismissRecordsOfDeletedContacts(database);
  }
}

export async function omitDismissedEntries(
  database: Database,
  entries: DeviceEntry[],
): Promise<DeviceEntry[]> {
  const dismissedHashes = await listDismissedKeyHashes(database);
  if (dismissedHashes.size === 0) {
    return entries;
  }
  return filterInTimeSlices(
    entries,
    ({record}) =>
      !getDeviceRecognitionKeys(record.recordId, record).some(key =>
        dismissedHashes.has(hashText(key)),
      ),
  );
}
