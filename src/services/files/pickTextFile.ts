import {InputError, MAX_IMPORT_FILE_BYTES, UTF8_REMEDY} from '@pitchfolio/domain';
import type {ServiceContext} from '../context';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const EXTENSION_PATTERN = /\.([a-z][a-z\d]{1,6})$/i;

export const CSV_EXTENSIONS = ['csv', 'tsv', 'tab', 'txt'];

interface FileType {
  extensions: string[];
  /** Tells the user what to choose instead of a file with another extension. */
  remedy: string;
}

export function removeExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '');
}

/**
 * Reads a file that the user picks, or resolves to null when they cancel. Throws an InputError with
 * the cause and the remedy for a file of another type, or one that is too large, unreadable or empty.
 */
export async function pickTextFile(
  context: ServiceContext,
  fileType: FileType,
): Promise<{name: string; text: string} | null> {
  const file = await context.adapters.files.pickFile();
  if (!file) {
    return null;
  }

  const extension = EXTENSION_PATTERN.exec(file.name)?.[1].toLowerCase();
  if (extension && !fileType.extensions.includes(extension)) {
    throw new InputError(`Pitchfolio can't read .${extension} files. ${fileType.remedy}`);
  }
  if (file.sizeBytes > MAX_IMPORT_FILE_BYTES) {
    throw new InputError(
      `This file is over the ${MAX_IMPORT_FILE_BYTES / BYTES_PER_MEGABYTE} MB limit. Split it into smaller files and import them one at a time.`,
    );
  }

  const text = await file.readText().catch(cause => {
    throw new InputError(
      `This file isn't saved as UTF-8 text, or is not downloaded to this phone yet. ${UTF8_REMEDY}`,
      {cause},
    );
  });
  if (text.trim() === '') {
    throw new InputError('This file is empty. Export it again and choose the new file.');
  }
  return {name: file.name, text};
}
