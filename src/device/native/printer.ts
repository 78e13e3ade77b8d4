import { printToFileAsync } from 'expo-print';
import type { Printer } from '../device';

// A4 in points. iOS takes its margins from here, and Android from the page's own @page rule.
const paper = { width: 595, height: 842, margins: { top: 51, right: 45, bottom: 57, left: 45 } };

export const printer: Printer = {
  toPdf: async html => (await printToFileAsync({ html, ...paper })).uri,
};
