import { vi } from 'vitest';

/** A mock of react-native-fs. `contents` maps each file's path to its content. */
export function createNativeFsMock() {
  const contents = new Map();
  const listPaths = root =>
    [...contents.keys()].filter(path => path === root || path.startsWith(`${root}/`));

  function assertExists(path) {
    if (listPaths(path).length === 0) {
      throw new Error(`ENOENT: ${path}`);
    }
  }

  async function copyFile(source, destination) {
    assertExists(source);
    // iOS does not overwrite.
    if (contents.has(destination)) {
      throw new Error(`EEXIST: ${destination}`);
    }
    contents.set(destination, contents.get(source));
  }

  return {
    contents,
    CachesDirectoryPath: '/cache',
    DocumentDirectoryPath: '/app documents',
    downloadFile: vi.fn(),
    stopDownload: vi.fn(),
    mkdir: vi.fn(),
    copyFile,
    exists: async path => listPaths(path).length > 0,
    readdir: async root => listPaths(root).map(path => path.slice(root.length + 1)),
    writeFile: async (path, content) => contents.set(path, content),
    async moveFile(source, destination) {
      await copyFile(source, destination);
      contents.delete(source);
    },
    async unlink(root) {
      assertExists(root);
      listPaths(root).forEach(path => contents.delete(path));
    },
  };
}
