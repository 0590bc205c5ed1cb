import {
  formatPlaybookCsv,
  type ParsedFile,
  partitionRows,
  type PlaybookItemDetails,
  readPlaybookCsv,
} from '@pitchfolio/domain';
import {listPlaybookItems} from '../../database/repositories/playbookItems';
import type {ServiceContext} from '../context';
import {collectInSlices} from '../files/collectInSlices';
import {exportFile} from '../files/exportFile';
import {CSV_EXTENSIONS, pickTextFile, removeExtension} from '../files/pickTextFile';
import {getOwnPlaybook} from './playbookAccess';

export interface PlaybookFile extends ParsedFile<PlaybookItemDetails> {
  fileName: string;
  suggestedName: string;
}

/** Parses a CSV file that the user picks, and stores nothing. Null when they cancel. */
export async function pickPlaybookFile(context: ServiceContext): Promise<PlaybookFile | null> {
  const file = await pickTextFile(context, {
    extensions: CSV_EXTENSIONS,
    remedy: 'Choose a CSV file. In a spreadsheet, use Save As and choose “CSV UTF-8”.',
  });
  if (!file) {
    return null;
  }
  const rows = await collectInSlices(readPlaybookCsv(file.text));
  return {...partitionRows(rows), fileName: file.name, suggestedName: removeExtension(file.name)};
}

export async function exportPlaybook(context: ServiceContext, playbookId: string): Promise<void> {
  const playbook = await getOwnPlaybook(context.database, context.userId, playbookId);
  const items = await listPlaybookItems(context.database, playbookId);
  await exportFile(context, {title: playbook.name, format: 'csv'}, appendText =>
    appendText(formatPlaybookCsv(items)),
  );
}
