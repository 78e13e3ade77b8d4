import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types as nativeTypes,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { FileReadError, type DocumentPicker, type DocumentType, type LocalFile } from '../files';
import { toFilePath } from './filePath';

const NATIVE_TYPES: Record<DocumentType, string[]> = {
  // Android providers also report CSV files as plain text or as Excel.
  csv: [nativeTypes.csv, nativeTypes.plainText, nativeTypes.xls].flat(),
  pdf: [nativeTypes.pdf],
  image: [nativeTypes.images],
};

/** A picked URI is readable only briefly, and on Android it is not a file. */
async function copyToCache({ uri, name, type }: DocumentPickerResponse): Promise<LocalFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new FileReadError(`keepLocalCopy failed for uri=${uri}: ${copy.copyError}`);
  }
  // Cloud providers may report no size, so it is read from the copy.
  const { size } = await stat(toFilePath(copy.localUri));
  return {
    uri: copy.localUri,
    name: name ?? 'document',
    mime: type ?? 'application/octet-stream',
    size,
  };
}

export const documentPicker: DocumentPicker = {
  async pickDocuments({ types, multiple = false } = {}) {
    try {
      const documents = await pick({
        type: types?.flatMap(type => NATIVE_TYPES[type]),
        allowMultiSelection: multiple,
      });
      return await Promise.all(documents.map(copyToCache));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
};
