import {InputError} from '@pitchfolio/domain';
import type {ExportFile} from '../../platform';
import type {ServiceContext} from '../context';

export interface ExportProgress {
  completedCount: number;
  totalCount: number;
}

const MAX_FILE_NAME_CHARACTERS = 60;

const FILE_TYPES = {
  csv: {extension: 'csv', mimeType: 'text/csv'},
  vcard: {extension: 'vcf', mimeType: 'text/vcard'},
  json: {extension: 'json', mimeType: 'application/json'},
};

/** Keeps only letters, digits and hyphens, so that `title` can neither form a path nor a URL part. */
function buildBaseName(title: string): string {
  const characters = [...title.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim()];
  return characters.slice(0, MAX_FILE_NAME_CHARACTERS).join('').trim() || 'Pitchfolio';
}

/** Before the first download ends, an export would silently lack data. */
export function assertDownloadComplete(context: ServiceContext): void {
  if (!context.sync.getStatus().isRestored) {
    throw new InputError('Your account is still downloading. You can export once it has finished.');
  }
}

/** Writes a file named after `title`, and opens the share sheet for it. */
export function exportFile(
  context: ServiceContext,
  {title, format}: {title: string; format: keyof typeof FILE_TYPES},
  writeContent: ExportFile['writeContent'],
): Promise<void> {
  const {extension, mimeType} = FILE_TYPES[format];
  return context.adapters.files.shareFile({
    name: `${buildBaseName(title)}.${extension}`,
    mimeType,
    writeContent,
  });
}
