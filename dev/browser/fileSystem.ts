import { createStore, del, get, keys, set } from 'idb-keyval';
import type { FileDirectory, FileSystem } from '../../src/device/files';

const readBlob = async (uri: string) => (await fetch(uri)).blob();

/** A directory is an IndexedDB database of blobs, keyed by file name. */
async function openDirectory(name: string): Promise<FileDirectory> {
  const store = createStore(name, 'files');
  return {
    listFileNames: () => keys<string>(store),
    async getUri(fileName) {
      const content = await get<Blob>(fileName, store);
      if (!content) {
        throw new Error(`File not found: directory=${name}, fileName=${fileName}`);
      }
      return URL.createObjectURL(content);
    },
    async importFile(fileName, sourceUri) {
      // A blob from the file chooser only references the user's file, so its bytes are copied.
      const source = await readBlob(sourceUri);
      await set(fileName, new Blob([await source.arrayBuffer()], { type: source.type }), store);
    },
    async downloadFile(fileName, { url, headers, signal }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) {
        return { status: response.status, errorBody: await response.text() };
      }
      await set(fileName, await response.blob(), store);
      return { status: response.status };
    },
    removeFile: fileName => del(fileName, store),
  };
}

async function readBase64(uri: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await readBlob(uri));
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(String(reader.result).replace(/^data:.*?;base64,/, ''));
    reader.onerror = () => reject(reader.error);
  });
}

export const fileSystem: FileSystem = {
  openDirectory,
  readBase64,
  appendToForm: async (form, fieldName, file) =>
    form.append(fieldName, await readBlob(file.uri), file.name),
};
