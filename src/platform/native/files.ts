import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  moveFile,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type {FilesAdapter} from '../files';
import {deletePath, readUtf8File} from './fileSystem';

// Android's share provider can read only from the cache directory.
const TRANSFER_DIRECTORY = `${CachesDirectoryPath}/transfers`;
const IMPORT_FILE_NAME = 'import';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // Providers label CSV and vCard files inconsistently, so every type is allowed.
    const [pickedDocument] = await pick();
    return pickedDocument;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Replaces the previous import's copy with one of `uri`, and returns its path. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: IMPORT_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not copy the picked file: ${copy.copyError}`);
  }
  const path = `${TRANSFER_DIRECTORY}/${IMPORT_FILE_NAME}`;
  await mkdir(TRANSFER_DIRECTORY);
  await deletePath(path);
  await moveFile(decodeURIComponent(copy.localUri), path);
  return path;
}

export const filesAdapter: FilesAdapter = {
  async pickFile() {
    const pickedDocument = await pickDocument();
    if (!pickedDocument) {
      return null;
    }
    // The copy is made on demand, so a file that is refused for its size is never copied.
    let copying: Promise<string> | undefined;
    const getCopyPath = (): Promise<string> => (copying ??= copyToCache(pickedDocument.uri));
    return {
      name: pickedDocument.name ?? '',
      sizeBytes: pickedDocument.size ?? (await stat(await getCopyPath())).size,
      readText: async () => readUtf8File(await getCopyPath()),
    };
  },
  async shareFile(file) {
    const path = `${TRANSFER_DIRECTORY}/${file.name.replace(/[^\p{L}\p{M}\p{N} ._-]/gu, '-')}`;
    await mkdir(TRANSFER_DIRECTORY);
    await writeFile(path, '');
    await file.writeContent(text => appendFile(path, text));
    await Share.open({url: `file://${encodeURI(path)}`, type: file.mimeType, failOnCancel: false});
  },
  deleteCachedFiles: () => deletePath(TRANSFER_DIRECTORY),
};
