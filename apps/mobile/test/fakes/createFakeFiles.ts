import type { FileStorage } from '../../src/services/interfaces/FileStorage';

export interface FakeFiles extends jest.Mocked<FileStorage> {
  paths: Set<string>;
}

export function createFakeFiles(): FakeFiles {
  const paths = new Set<string>();
  return {
    paths,
    downloadFile: jest.fn((_url, path) => {
      paths.add(path);
      return Promise.resolve();
    }),
    deleteDirectory: jest.fn((directory) => {
      [...paths]
        .filter((path) => path.startsWith(`${directory}/`))
        .forEach((path) => paths.delete(path));
    }),
    getFileUri: jest.fn((path) => `file:///${path}`),
  };
}
