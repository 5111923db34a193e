import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '../../interfaces/FileStorage';

async function downloadFile(url: string, path: string): Promise<void> {
  // Android streams into the target file, so a failed download leaves it truncated.
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.download`);
  const destinationFile = new File(Paths.document, path);
  try {
    await File.downloadFileAsync(url, temporaryFile);
    destinationFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(destinationFile, { overwrite: true });
  } catch (error) {
    if (temporaryFile.exists) {
      temporaryFile.delete();
    }
    throw error;
  }
}

function deleteDirectory(path: string): void {
  const directory = new Directory(Paths.document, path);
  if (directory.exists) {
    directory.delete();
  }
}

export function createFileStorage(): FileStorage {
  return {
    downloadFile,
    deleteDirectory,
    getFileUri: (path) => new File(Paths.document, path).uri,
  };
}
