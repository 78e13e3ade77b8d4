import * as fs from '@dr.pogodin/react-native-fs';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { fileSystem } from '../../src/device/native/fileSystem';

vi.mock('@dr.pogodin/react-native-fs', async () =>
  (await import('../support/nativeFsMock')).createNativeFsMock(),
);

const REQUEST = { url: 'https://jobwren.example/files/1', headers: { Authorization: 'Bearer a' } };
const UNSETTLED = new Promise(() => {});
let directory;

beforeEach(async () => {
  vi.resetAllMocks();
  fs.contents.clear();
  directory = await fileSystem.openDirectory('files');
});

/** Like Android, the mocked download writes to its destination before it settles. */
function mockDownload(getResult) {
  fs.downloadFile.mockImplementation(options => {
    fs.contents.set(options.toFile, 'downloaded');
    return { jobId: 7, promise: getResult(options) };
  });
}

test('excludes its directory from iCloud backups', () => {
  expect(fs.mkdir).toHaveBeenCalledWith('/app documents/files', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('imports a file from a percent-encoded URI', async () => {
  fs.contents.set('/cache/Tủ điện.jpg', 'photo');
  await directory.importFile('1.original', encodeURI('file:///cache/Tủ điện.jpg'));
  expect([...fs.contents]).toEqual([['/app documents/files/1.original', 'photo']]);
});

test('returns percent-encoded URIs', async () => {
  expect(await directory.getUri('1.original')).toBe('file:///app%20documents/files/1.original');
});

test('ignores the removal of a missing file', async () => {
  await expect(directory.removeFile('missing')).resolves.toBeUndefined();
});

test('appends a file to a form by URI', async () => {
  const form = { append: vi.fn() };
  await fileSystem.appendToForm(form, 'file', { uri: 'file:///a', name: 'a', mime: 'text/csv' });
  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'file:///a',
    name: 'a',
    type: 'text/csv',
  });
});

describe('downloadFile', () => {
  test('stores a successful response', async () => {
    mockDownload(async () => ({ statusCode: 200 }));
    expect(await directory.downloadFile('1.original', REQUEST)).toEqual({ status: 200 });
    expect([...fs.contents]).toEqual([['/app documents/files/1.original', 'downloaded']]);
  });

  test('returns the body of a refusal, and stores nothing', async () => {
    mockDownload(async () => ({ statusCode: 404, body: '{}' }));
    const result = await directory.downloadFile('1.original', REQUEST);
    expect(result).toEqual({ status: 404, errorBody: '{}' });
    expect(fs.contents.size).toBe(0);
  });

  test('leaves no partial file after a timeout', async () => {
    mockDownload(() => Promise.reject(new Error('timeout')));
    await expect(directory.downloadFile('1.original', REQUEST)).rejects.toThrow('timeout');
    expect(fs.contents.size).toBe(0);
  });

  test('rejects when iOS suspends the download as resumable', async () => {
    mockDownload(options => {
      queueMicrotask(options.resumable);
      return UNSETTLED;
    });
    await expect(directory.downloadFile('1.original', REQUEST)).rejects.toThrow('interrupted');
  });

  test('stops the native job on abort', async () => {
    mockDownload(() => UNSETTLED);
    const controller = new AbortController();
    const download = directory.downloadFile('1.original', {
      ...REQUEST,
      signal: controller.signal,
    });
    controller.abort();
    await expect(download).rejects.toThrow('aborted');
    expect(fs.stopDownload).toHaveBeenCalledWith(7);
  });

  test('does not start when already aborted', async () => {
    const request = { ...REQUEST, signal: AbortSignal.abort() };
    await expect(directory.downloadFile('1.original', request)).rejects.toThrow('aborted');
    expect(fs.downloadFile).not.toHaveBeenCalled();
  });
});
