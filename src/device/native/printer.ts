import { CachesDirectoryPath, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import { drawPageNumbers, loadPdf } from '@jobwren/domain/documents/pdf';
import { PAGE, PAGE_RULE } from '@jobwren/domain/documents/styles';
import type { Printer } from '../device';
import { toFilePath } from './filePath';

// iOS takes its margins from the `margins` option. Android ignores that option and reads @page.
const pageStyles = Platform.OS === 'android' ? `<style>${PAGE_RULE}</style>` : '';

export const printer: Printer = {
  async toPdf(html) {
    // Without textZoom, Android's WebView scales the text by the system font size.
    const { uri } = await printToFileAsync({ ...PAGE, html: html + pageStyles, textZoom: 100 });
    const path = toFilePath(uri);
    const document = await loadPdf(await readFile(path, 'base64'));
    await drawPageNumbers(document);
    await writeFile(path, await document.saveAsBase64(), 'base64');
    return uri;
  },

  async savePdf(base64) {
    const path = `${CachesDirectoryPath}/${uuid()}.pdf`;
    await writeFile(path, base64, 'base64');
    return `file://${path}`;
  },
};
