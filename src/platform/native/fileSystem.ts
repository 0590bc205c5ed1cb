import {exists, read, stat, unlink} from '@dr.pogodin/react-native-fs';

const READ_CHUNK_BYTES = 64 * 1024;
const MAX_CONTINUATION_BYTE_COUNT = 3;

/** Deletes a file or a directory tree. A missing `path` is not an error. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Returns the first position from `position` on that is not inside a UTF-8 sequence. */
async function findCharacterBoundary(path: string, position: number): Promise<number> {
  const bytes = await read(path, MAX_CONTINUATION_BYTE_COUNT, position, 'ascii');
  return position + bytes.search(/[^\x80-\xBF]|$/);
}

/** Reads in chunks, because the library decodes on the JavaScript thread. */
export async function readUtf8File(path: string): Promise<string> {
  const {size} = await stat(path);
  const chunks: string[] = [];
  let start = 0;
  while (start < size) {
    const minimumEnd = start + READ_CHUNK_BYTES;
    const end = minimumEnd < size ? await findCharacterBoundary(path, minimumEnd) : size;
    chunks.push(await read(path, end - start, start, 'utf8'));
    start = end;
  }
  return chunks.join('');
}
