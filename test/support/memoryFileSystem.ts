import { resolveObjectURL } from 'node:buffer';
import { memoize } from 'es-toolkit';

/** A device file system in memory. Its directories survive a restart of the app. */
export function createMemoryFileSystem() {
  const openDirectory = memoize(async _name => {
    const blobs = new Map();
    return {
      listFileNames: async () => [...blobs.keys()],
      getUri: async fileName => URL.createObjectURL(blobs.get(fileName)),
      importFile: async (fileName, sourceUri) => blobs.set(fileName, resolveObjectURL(sourceUri)),
      removeFile: async fileName => blobs.delete(fileName),
      async downloadFile(fileName, { url, headers, signal }) {
        const response = await fetch(url, { headers, signal });
        if (!response.ok) {
          return { status: response.status, errorBody: await response.text() };
        }
        blobs.set(fileName, await response.blob());
        return { status: response.status };
      },
    };
  });
  return {
    openDirectory,
    readBase64: async uri =>
      Buffer.from(await resolveObjectURL(uri).arrayBuffer()).toString('base64'),
    appendToForm: async (form, fieldName, file) =>
      form.append(fieldName, resolveObjectURL(file.uri), file.name),
  };
}
