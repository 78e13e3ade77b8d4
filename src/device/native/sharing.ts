import { CachesDirectoryPath, copyFile, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import { once } from 'es-toolkit';
import Share from 'react-native-share';
import { v4 as uuid } from 'uuid';
import type { Shareable, Sharing } from '../device';
import { toFilePath } from './filePath';
import { removePath } from './fileSystem';

const EXPORTS_PATH = `${CachesDirectoryPath}/shared`;

const eraseCopies = () => removePath(EXPORTS_PATH);

// Another app may still be reading a recent copy, so copies are kept until the next launch.
const eraseCopiesOfLastLaunch = once(() => Promise.allSettled([eraseCopies()]));

/** Returns the URI of a copy named `fileName`. Other apps take a file's name and type from disk. */
async function createNamedCopy(file: Shareable): Promise<string> {
  const directory = `${EXPORTS_PATH}/${uuid()}`;
  const name = file.fileName.replace(/[/\\]/g, '-');
  await eraseCopiesOfLastLaunch();
  await mkdir(directory);
  await ('uri' in file
    ? copyFile(toFilePath(file.uri), `${directory}/${name}`)
    : writeFile(`${directory}/${name}`, file.text, 'utf8'));
  return `file://${directory}/${encodeURIComponent(name)}`;
}

async function openShareSheet(url: string, type: string): Promise<void> {
  await Share.open({ url, type, failOnCancel: false });
}

export const sharing: Sharing = {
  share: async file => openShareSheet(await createNamedCopy(file), file.mime),

  async open(file) {
    const uri = await createNamedCopy(file);
    try {
      await viewDocument({ uri, mimeType: file.mime, headerTitle: file.fileName });
    } catch (error) {
      if (!isErrorWithCode(error) || error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        throw error;
      }
      await openShareSheet(uri, file.mime);
    }
  },

  eraseCopies,
};
