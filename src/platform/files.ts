export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. Invalid bytes either reject or become U+FFFD, by system. */
  readText(): Promise<string>;
}

export interface ExportFile {
  name: string;
  mimeType: string;
  /** Produces the content by calling `appendText` once for each chunk. */
  writeContent(appendText: (text: string) => Promise<void>): Promise<void>;
}

export interface FilesAdapter {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes `file` to the cache directory and opens the share sheet for it. */
  shareFile(file: ExportFile): Promise<void>;
  /** Removes the copies that picking and sharing left in the cache directory. */
  deleteCachedFiles(): Promise<void>;
}
