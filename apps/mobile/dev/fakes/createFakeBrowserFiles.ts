import type { FileStorage } from '../../src/services/interfaces/FileStorage';

function convertToDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(reader.result as string));
    reader.readAsDataURL(blob);
  });
}

/** Keeps files in sessionStorage, whose quota is separate from that of the user's data. */
export function createFakeBrowserFiles(): FileStorage {
  return {
    async downloadFile(url, path) {
      const response = await fetch(url);
      if (!response.ok) {
        throw new Error(`Download of ${url} failed with status ${response.status}`);
      }
      sessionStorage.setItem(path, await convertToDataUrl(await response.blob()));
    },
    deleteDirectory(path) {
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(`${path}/`))
        .forEach((key) => sessionStorage.removeItem(key));
    },
    getFileUri: (path) => sessionStorage.getItem(path) ?? '',
  };
}
