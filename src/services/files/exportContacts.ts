import {
  buildVcard,
  type Contact,
  type ContactFileFormat,
  formatContactsCsvHeader,
  formatContactsCsvRows,
} from '@pitchfolio/domain';
import type {Queryable} from '../../database/database';
import {type ContactCursor, readContactPage} from '../../database/repositories/contactCards';
import type {ContactListScope} from '../../database/repositories/contactLists';
import {countOwnContacts, getMaxDetailCounts} from '../../database/repositories/exports';
import {yieldWhenDue} from '../../utils/timeSlices';
import type {ServiceContext} from '../context';
import {assertDownloadComplete, exportFile, type ExportProgress} from './exportFile';

export interface ContactExportRequest {
  format: ContactFileFormat;
  /** The file is named after it. */
  title: string;
  /** Without it, all contacts are exported. */
  listId?: string;
}

interface ContactFormatter {
  header: string;
  formatPage(contacts: Contact[]): string;
}

async function createFormatter(
  source: Queryable,
  scope: ContactListScope,
  format: ContactFileFormat,
): Promise<ContactFormatter> {
  if (format === 'vcard') {
    return {header: '', formatPage: contacts => contacts.map(buildVcard).join('')};
  }
  const detailCounts = await getMaxDetailCounts(source, scope);
  return {
    header: formatContactsCsvHeader(detailCounts),
    formatPage: contacts => formatContactsCsvRows(contacts, detailCounts),
  };
}

/** Shares the user's own contacts as a file, a page at a time. Other members' are left out. */
export async function exportContacts(
  context: ServiceContext,
  request: ContactExportRequest,
  onProgress?: (progress: ExportProgress) => void,
): Promise<void> {
  assertDownloadComplete(context);
  const {database, userId} = context;
  const scope = {listId: request.listId, userId, now: context.adapters.clock.getTime()};
  const totalCount = await countOwnContacts(database, scope);
  const formatter = await createFormatter(database, scope, request.format);

  await exportFile(context, request, async appendText => {
    await appendText(formatter.header);
    let completedCount = 0;
    let cursor: ContactCursor | null = null;
    do {
      const page = await readContactPage(database, scope, cursor);
      const ownContacts = page.items.filter(contact => contact.ownerId === userId);
      await appendText(formatter.formatPage(ownContacts));
      completedCount += ownContacts.length;
      onProgress?.({completedCount, totalCount});
      cursor = page.nextCursor;
      await yieldWhenDue();
    } while (cursor);
  });
}
