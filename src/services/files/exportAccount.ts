import {COLLECTION_NAMES} from '@pitchfolio/domain';
import {format} from 'date-fns/format';
import {countOwnDocuments, readOwnDocumentPage} from '../../database/repositories/exports';
import {yieldWhenDue} from '../../utils/timeSlices';
import type {ServiceContext} from '../context';
import {assertDownloadComplete, exportFile, type ExportProgress} from './exportFile';

const FORMAT_VERSION = 1;

/** Shares one JSON object with an array of the user's own documents for each collection. */
export async function exportAccount(
  context: ServiceContext,
  onProgress?: (progress: ExportProgress) => void,
): Promise<void> {
  assertDownloadComplete(context);
  const {database, userId} = context;
  const exportedAt = context.adapters.clock.getTime();
  const title = `Pitchfolio ${format(exportedAt, 'yyyy-MM-dd')}`;
  const counts = await Promise.all(
    COLLECTION_NAMES.map(collection => countOwnDocuments(database, collection, userId)),
  );
  const totalCount = counts.reduce((total, count) => total + count, 0);

  await exportFile(context, {title, format: 'json'}, async appendText => {
    let completedCount = 0;
    await appendText(`{"formatVersion":${FORMAT_VERSION},"exportedAt":${exportedAt}`);
    for (const collection of COLLECTION_NAMES) {
      await appendText(`,\n"${collection}":[`);
      let separator = '\n';
      let rows = await readOwnDocumentPage(database, collection, userId, '');
      while (rows.length > 0) {
        await appendText(separator + rows.map(row => row.document).join(',\n'));
        separator = ',\n';
        completedCount += rows.length;
        onProgress?.({completedCount, totalCount});
        await yieldWhenDue();
        rows = await readOwnDocumentPage(database, collection, userId, rows[rows.length - 1].id);
      }
      await appendText(']');
    }
    await appendText('}\n');
  });
}
