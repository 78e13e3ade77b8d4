import { CachesDirectoryPath, copyFile, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { v4 as uuid } from 'uuid';
import type { Sharing } from '../device';

export const sharing: Sharing = {
  async share(file) {
    // The other app shows the name that the file has on disk.
    const folder = `${CachesDirectoryPath}/shared/${uuid()}`;
    const name = file.fileName.replace(/[/\\]/g, '-');
    await mkdir(folder);
    await ('uri' in file
      ? copyFile(decodeURIComponent(file.uri), `${folder}/${name}`)
      : writeFile(`${folder}/${name}`, file.text, 'utf8'));
    await Share.open({
      url: `file://${folder}/${encodeURIComponent(name)}`,
      type: file.mime,
      failOnCancel: false,
    });
  },
};
