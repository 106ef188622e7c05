import { Platform } from 'react-native';
import { downloadFile, fileContents, stopDownload } from '../../../dev/fakes/reactNativeFs';
import { HttpError, NetworkError } from '../errors';
import { createFileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../dev/fakes/reactNativeFs'));

const IMAGE_URL = 'https://example.com/media/a.jpg';

function stubDownload(content, promise) {
  downloadFile.mockImplementation(({ toFile }) => {
    if (content !== null) {
      fileContents.set(toFile, content);
    }
    return { jobId: 7, promise };
  });
}

beforeEach(() => {
  fileContents.clear();
  jest.useFakeTimers();
});

describe.each([
  ['ios', '/My Apps/Vanitone.app/room/oak.jpg', 'file:///My%20Apps/Vanitone.app/room/oak.jpg'],
  ['android', 'asset:room/oak.jpg', 'asset:/room/oak.jpg'],
])('on %s', (platform, nativeAssetPath, expectedAssetUri) => {
  beforeEach(() => {
    Platform.OS = platform;
    fileContents.set(nativeAssetPath, 'oak');
  });

  test('gives an image URI for an asset', () => {
    expect(createFileSystem().getAssetUri('room/oak.jpg')).toBe(expectedAssetUri);
  });

  test('reads an asset as base64', async () => {
    await expect(createFileSystem().readAssetBase64('room/oak.jpg')).resolves.toBe('b2Fr');
  });

  test('copies an asset into the documents directory', async () => {
    await createFileSystem().copyAsset('room/oak.jpg', 'images/oak.jpg');

    expect(fileContents.get('/documents/images/oak.jpg')).toBe('oak');
  });

  test.each(['move', 'copyFile'])('%s does not overwrite an existing file', async method => {
    fileContents.set('/documents/a', 'new').set('/documents/b', 'old');

    await expect(createFileSystem()[method]('a', 'b')).rejects.toThrow('already exists');

    expect(fileContents.get('/documents/b')).toBe('old');
  });
});

test('lists a missing directory as empty', async () => {
  await expect(createFileSystem().listDirectory('missing')).resolves.toEqual([]);
});

test('accepts the removal of a missing path', async () => {
  await expect(createFileSystem().remove('missing')).resolves.toBeUndefined();
});

test('keeps a completed download', async () => {
  stubDownload('image', Promise.resolve({ statusCode: 200 }));

  await createFileSystem().download(IMAGE_URL, 'a.jpg');

  expect(fileContents.get('/documents/a.jpg')).toBe('image');
});

test('rejects a download that resolves with a 404', async () => {
  stubDownload(null, Promise.resolve({ statusCode: 404 }));

  await expect(createFileSystem().download(IMAGE_URL, 'a.jpg')).rejects.toEqual(new HttpError(404));
});

test('rejects a download that resolves with a 200 and no file', async () => {
  stubDownload(null, Promise.resolve({ statusCode: 200 }));

  await expect(createFileSystem().download(IMAGE_URL, 'a.jpg')).rejects.toThrow('not be stored');
});

test('removes the partial file of an interrupted download', async () => {
  stubDownload('ima', Promise.reject(new Error('Connection reset')));

  await expect(createFileSystem().download(IMAGE_URL, 'a.jpg')).rejects.toThrow(NetworkError);

  expect(fileContents.size).toBe(0);
});

test('stops and rejects a download that never settles', async () => {
  stubDownload('ima', new Promise(() => {}));
  const onError = jest.fn();
  createFileSystem().download(IMAGE_URL, 'a.jpg').catch(onError);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(onError).toHaveBeenCalledWith(expect.any(NetworkError));
  expect(stopDownload).toHaveBeenCalledWith(7);
});
