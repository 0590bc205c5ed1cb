import type {FilesAdapter} from '../../src/platform';

export interface FileToPick {
  name: string;
  text: string;
  /** Defaults to the UTF-8 length of `text`. */
  sizeBytes?: number;
  /** Makes `readText` reject, as invalid UTF-8 does on a phone. */
  isUnreadable?: boolean;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FakeFilesAdapter extends FilesAdapter {
  /** Sets the result of each later pick. With null, the default, the user cancels. */
  setFileToPick(file: FileToPick | null): void;
  /** Returns the shared files that are still in the cache, oldest first. */
  getSharedFiles(): SharedFile[];
}

export function createFakeFilesAdapter(): FakeFilesAdapter {
  let fileToPick: FileToPick | null = null;
  let sharedFiles: SharedFile[] = [];
  return {
    async pickFile() {
      if (!fileToPick) {
        return null;
      }
      const {name, text, sizeBytes, isUnreadable} = fileToPick;
      return {
        name,
        sizeBytes: sizeBytes ?? new TextEncoder().encode(text).length,
        async readText() {
          if (isUnreadable) {
            throw new Error(`File "${name}" is not valid UTF-8`);
          }
          return text;
        },
      };
    },
    async shareFile(file) {
      const chunks: string[] = [];
      await file.writeContent(async text => {
        chunks.push(text);
      });
      sharedFiles.push({name: file.name, mimeType: file.mimeType, text: chunks.join('')});
    },
    async deleteCachedFiles() {
      sharedFiles = [];
    },
    setFileToPick(file) {
      fileToPick = file;
    },
    getSharedFiles: () => [...sharedFiles],
  };
}
