import { Directory, File, Paths } from 'expo-file-system';
import { createFileStorage } from './createFileStorage';

const PHOTO_URL = 'https://api.example.com/photo';
const PHOTO_PATH = 'photos/place-1/0.jpg';
const fileStorage = createFileStorage();
const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');

function mockDownload(content: string): void {
  downloadFileAsync.mockImplementation((_url, destination) => {
    const file = new File(destination.uri);
    file.write(content);
    return Promise.resolve(file);
  });
}

function mockInterruptedDownload(): void {
  downloadFileAsync.mockImplementation((_url, destination) => {
    new File(destination.uri).write('partial');
    return Promise.reject(new Error('Connection reset'));
  });
}

function createPhotoFile(content: string): File {
  const file = new File(Paths.document, PHOTO_PATH);
  file.parentDirectory.create({ intermediates: true });
  file.write(content);
  return file;
}

afterEach(() => {
  fileStorage.deleteDirectory('photos');
});

describe('downloadFile', () => {
  it('stores the download at the URI of its path', async () => {
    mockDownload('photo');

    await fileStorage.downloadFile(PHOTO_URL, PHOTO_PATH);

    expect(await new File(fileStorage.getFileUri(PHOTO_PATH)).text()).toBe('photo');
  });

  it('creates the parent directories', async () => {
    mockDownload('photo');

    await fileStorage.downloadFile(PHOTO_URL, 'photos/place-2/0.jpg');

    expect(new Directory(Paths.document, 'photos/place-2').exists).toBe(true);
  });

  it('replaces an existing file', async () => {
    const file = createPhotoFile('old');
    mockDownload('new');

    await fileStorage.downloadFile(PHOTO_URL, PHOTO_PATH);

    expect(await file.text()).toBe('new');
  });

  it('keeps an existing file when the download fails', async () => {
    const file = createPhotoFile('old');
    mockInterruptedDownload();

    await expect(fileStorage.downloadFile(PHOTO_URL, PHOTO_PATH)).rejects.toThrow();

    expect(await file.text()).toBe('old');
  });

  it('deletes the partial file when the download fails', async () => {
    mockInterruptedDownload();

    await expect(fileStorage.downloadFile(PHOTO_URL, PHOTO_PATH)).rejects.toThrow();

    expect(Paths.cache.list()).toEqual([]);
  });
});

describe('deleteDirectory', () => {
  it('deletes the files in the directory', () => {
    const file = createPhotoFile('photo');

    fileStorage.deleteDirectory('photos/place-1');

    expect(file.exists).toBe(false);
  });

  it('accepts a directory that does not exist', () => {
    expect(() => fileStorage.deleteDirectory('missing')).not.toThrow();
  });
});
