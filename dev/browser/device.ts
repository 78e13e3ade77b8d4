import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { del, get, set } from 'idb-keyval';
import { Unreachable } from '../../src/api/api';
import type { Device } from '../../src/device/device';
import { DatePicker } from './DatePicker';
import { fileSystem } from './fileSystem';
import { browserLocation } from './location';
import { GridMapView } from './map/GridMapView';
import { documentPicker, photoPicker } from './pickers';

/** Stand-ins that really work, for each thing that the app asks of a phone. */
export const browserDevice: Device = {
  keychain: {
    read: async () => (await get<string>('tokens')) ?? null,
    write: secret => set('tokens', secret),
    clear: () => del('tokens'),
  },
  openStorage: createAsyncStorage,
  connectivity: {
    watch(listener) {
      const watching = new AbortController();
      for (const change of ['online', 'offline']) {
        window.addEventListener(change, () => listener(), { signal: watching.signal });
      }
      return () => watching.abort();
    },
  },
  printer: {
    async toPdf(html) {
      const printed = await fetch('/print', { method: 'POST', body: html }).catch(() =>
        Promise.reject(new Unreachable()),
      );
      if (!printed.ok) {
        throw new Error(await printed.text());
      }
      return URL.createObjectURL(await printed.blob());
    },
    async savePdf(base64) {
      const decoded = await fetch(`data:application/pdf;base64,${base64}`);
      return URL.createObjectURL(await decoded.blob());
    },
  },
  sharing: {
    async share(file) {
      const href =
        'uri' in file ? file.uri : URL.createObjectURL(new Blob([file.text], { type: file.mime }));
      Object.assign(document.createElement('a'), { href, download: file.fileName }).click();
    },
    async open(file) {
      // Any other type is downloaded, because a blob URL runs with this page's origin.
      if ('uri' in file && file.mime === 'application/pdf') {
        window.open(file.uri);
      } else {
        await this.share(file);
      }
    },
    // A browser download leaves no copy with the app.
    async eraseCopies() {},
  },
  photoPicker,
  documentPicker,
  fileSystem,
  DatePicker,
  location: browserLocation,
  MapView: GridMapView,
};
