import { stat } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { beforeEach, expect, test, vi } from 'vitest';
import { FileReadError } from '../../src/device/files';
import { documentPicker } from '../../src/device/native/documentPicker';

vi.mock('@dr.pogodin/react-native-fs', () => ({ stat: vi.fn() }));
vi.mock('@react-native-documents/picker', () => ({
  pick: vi.fn(),
  keepLocalCopy: vi.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: {
    csv: ['text/csv', 'text/comma-separated-values'],
    plainText: 'text/plain',
    xls: 'application/vnd.ms-excel',
  },
}));

const PICKED = {
  uri: 'content://drive/7',
  name: 'Plan A.pdf',
  type: 'application/pdf',
  size: null,
};
const LOCAL_URI = 'file:///app%20cache/1/document';
const createNativeError = code => Object.assign(new Error(code), { code });

beforeEach(() => {
  vi.resetAllMocks();
  pick.mockResolvedValue([PICKED]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: LOCAL_URI }]);
  stat.mockImplementation(async path => path === '/app cache/1/document' && { size: 4321 });
});

test('returns a local copy, with the size of that copy', async () => {
  expect(await documentPicker.pickDocuments()).toEqual([
    { uri: LOCAL_URI, name: 'Plan A.pdf', mime: 'application/pdf', size: 4321 },
  ]);
});

test('uses defaults when the provider reports no name or type', async () => {
  pick.mockResolvedValue([{ ...PICKED, name: null, type: null }]);
  expect(await documentPicker.pickDocuments()).toMatchObject([
    { name: 'document', mime: 'application/octet-stream' },
  ]);
});

test('offers every type that Android reports for a CSV file', async () => {
  await documentPicker.pickDocuments({ types: ['csv'] });
  expect(pick).toHaveBeenCalledWith({
    type: ['text/csv', 'text/comma-separated-values', 'text/plain', 'application/vnd.ms-excel'],
    allowMultiSelection: false,
  });
});

test('returns nothing on cancel', async () => {
  pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));
  expect(await documentPicker.pickDocuments()).toEqual([]);
});

test('rejects when the system refuses to open the picker', async () => {
  pick.mockRejectedValue(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));
  await expect(documentPicker.pickDocuments()).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
});

test('rejects when copying from a cloud provider times out', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'timeout' }]);
  await expect(documentPicker.pickDocuments()).rejects.toThrow(FileReadError);
});
