import type { ComponentType } from 'react';
import type { PushGateway, PushSession } from './pushGateway';
import type { DocumentPicker, FileSystem, PhotoPicker } from './files';
import type { DeviceLocation } from './location';
import type { MapViewProps } from './mapView';

// What the app needs from the device. An entry point hands in one implementation of each.

export interface Keychain {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** Durable text by key. Only a write of one key is known to be atomic. */
export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Connectivity {
  /** Calls back whenever the connection may have come or gone. Returns how to stop. */
  watch(listener: () => void): () => void;
}

export interface Printer {
  /** Makes a PDF of a page, and gives its URI. */
  toPdf(html: string): Promise<string>;
  /** Writes a PDF to a temporary file, and resolves to its URI. */
  savePdf(base64: string): Promise<string>;
}

export type Shareable = { fileName: string; mime: string } & ({ uri: string } | { text: string });

export interface Sharing {
  /** Offers a file to other apps. Closing the sheet is no failure. */
  share(file: Shareable): Promise<void>;
  /** Shows a file in the system viewer, or shares it if no installed app opens its type. */
  open(file: Shareable): Promise<void>;
  /** Removes the temporary copies that `share` and `open` made. */
  eraseCopies(): Promise<void>;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, in no time zone. */
  value: string;
  onPick(value: string): void;
  onCancel(): void;
}

export interface Device {
  keychain: Keychain;
  openStorage(name: string): Storage;
  connectivity: Connectivity;
  /** Absent in a build without push. Reminders then arrive in the inbox and by email only. */
  createPushGateway?(session: PushSession): PushGateway;
  printer: Printer;
  sharing: Sharing;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  DatePicker: ComponentType<DatePickerProps>;
  location: DeviceLocation;
  /** Null in a build without a Maps key. */
  MapView: ComponentType<MapViewProps> | null;
}
