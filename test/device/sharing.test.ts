import * as fs from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import { beforeEach, expect, test, vi } from 'vitest';
import { toFilePath } from '../../src/device/native/filePath';
import { sharing } from '../../src/device/native/sharing';

vi.mock('@dr.pogodin/react-native-fs', async () =>
  (await import('../support/nativeFsMock')).createNativeFsMock(),
);
vi.mock('react-native-share', () => ({ default: { open: vi.fn() } }));
vi.mock('@react-native-documents/viewer', () => ({
  viewDocument: vi.fn(),
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: error => 'code' in error,
}));

const FILE = { uri: 'file:///files/1.original', fileName: 'Plan A/B.pdf', mime: 'application/pdf' };
const createNativeError = code => Object.assign(new Error(code), { code });

beforeEach(() => {
  vi.resetAllMocks();
  fs.contents.clear();
  fs.contents.set('/files/1.original', 'plan');
});

test('shares a copy that has the name of the file', async () => {
  await sharing.share(FILE);
  const [{ url }] = Share.open.mock.lastCall;
  expect(url).toMatch(/\/Plan%20A-B\.pdf$/);
  expect(fs.contents.get(toFilePath(url))).toBe('plan');
});

test('shares text as a file', async () => {
  await sharing.share({ text: 'a,b', fileName: 'export.csv', mime: 'text/csv' });
  const [{ url }] = Share.open.mock.lastCall;
  expect(fs.contents.get(toFilePath(url))).toBe('a,b');
});

test('a cancelled share sheet is not an error', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) =>
    failOnCancel ? Promise.reject(new Error('User did not share')) : { dismissedAction: true },
  );
  await expect(sharing.share(FILE)).resolves.toBeUndefined();
});

test('opens a copy with an extension in the system viewer', async () => {
  await sharing.open(FILE);
  expect(viewDocument).toHaveBeenCalledWith({
    uri: expect.stringMatching(/\.pdf$/),
    mimeType: FILE.mime,
    headerTitle: FILE.fileName,
  });
});

test('shares a file that no installed app opens', async () => {
  viewDocument.mockRejectedValue(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));
  await sharing.open(FILE);
  expect(Share.open).toHaveBeenCalledOnce();
});

test('rejects on any other viewer error', async () => {
  viewDocument.mockRejectedValue(createNativeError('NULL_PRESENTER'));
  await expect(sharing.open(FILE)).rejects.toThrow('NULL_PRESENTER');
});

test('erases its copies and keeps the source', async () => {
  await sharing.open(FILE);
  await sharing.eraseCopies();
  expect([...fs.contents.keys()]).toEqual(['/files/1.original']);
});
