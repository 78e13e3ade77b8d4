/** A file that the app can read. A picked file is temporary until it is imported. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  /** In bytes. */
  size: number;
}

/** A picker could not read the selected file. */
export class FileReadError extends Error {}

type CameraResult =
  { status: 'taken'; file: LocalFile } | { status: 'cancelled' | 'denied' | 'unavailable' };

interface PhotoOptions {
  /** The maximum number of photos. Defaults to 1. */
  limit?: number;
  /** The maximum width and height in pixels. Larger photos are scaled down. */
  maxDimension?: number;
}

export const DEFAULT_PHOTO_DIMENSION = 2560;

export interface PhotoPicker {
  /** Requests the camera permission if needed, then opens the camera. */
  takePhoto(): Promise<CameraResult>;
  /** Opens the system settings where a denied camera permission can be granted. */
  openCameraSettings(): Promise<void>;
  /** Opens the system photo picker. Resolves to an empty array on cancel. */
  pickPhotos(options?: PhotoOptions): Promise<LocalFile[]>;
}

export type DocumentType = 'csv' | 'pdf' | 'image';

interface DocumentOptions {
  /** Defaults to every type. */
  types?: DocumentType[];
  multiple?: boolean;
}

export interface DocumentPicker {
  /** Opens the system document picker. Resolves to an empty array on cancel. */
  pickDocuments(options?: DocumentOptions): Promise<LocalFile[]>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
}

/** A private directory that survives restarts. A file in it is either complete or absent. */
export interface FileDirectory {
  listFileNames(): Promise<string[]>;
  /** The URI is valid for this launch only: iOS moves the app's container on update. */
  getUri(fileName: string): Promise<string>;
  /** Moves a picked file into the directory. */
  importFile(fileName: string, sourceUri: string): Promise<void>;
  /** Stores a 2xx response, or returns any other as `errorBody`. Rejects on a network error. */
  downloadFile(
    fileName: string,
    request: DownloadRequest,
  ): Promise<{ status: number; errorBody?: string }>;
  removeFile(fileName: string): Promise<void>;
}

export interface FileSystem {
  openDirectory(name: string): Promise<FileDirectory>;
  readBase64(uri: string): Promise<string>;
  /** Appends `file` to a multipart body, in the form that this platform's HTTP client reads. */
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
}
