/**
 * Files that the OS does not evict. Paths are relative and `/`-separated, because the iOS
 * container path changes between app updates: persist the path, never the URI.
 */
export interface FileStorage {
  /** Creates parent directories. A failed download leaves an existing file at `path` intact. */
  downloadFile: (url: string, path: string) => Promise<void>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory: (path: string) => void;
  getFileUri: (path: string) => string;
}
