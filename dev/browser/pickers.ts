import {
  DEFAULT_PHOTO_DIMENSION,
  FileReadError,
  type DocumentPicker,
  type DocumentType,
  type LocalFile,
  type PhotoPicker,
} from '../../src/device/files';
import { flash } from '../../src/hooks/feedback';

const ACCEPTED_TYPES: Record<DocumentType, string> = {
  csv: '.csv,.tsv,.txt',
  pdf: '.pdf',
  image: 'image/*',
};

/** Opens the browser's file chooser. Resolves to an empty array on cancel. */
function chooseFiles(options: { accept: string; multiple?: boolean; capture?: string }) {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  });
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

const toLocalFile = (content: Blob, name: string): LocalFile => ({
  uri: URL.createObjectURL(content),
  name,
  mime: content.type || 'application/octet-stream',
  size: content.size,
});

/** Scales a photo down to `maxDimension`, as the native picker does. */
async function scalePhoto(file: File, maxDimension = DEFAULT_PHOTO_DIMENSION): Promise<LocalFile> {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new FileReadError(`Cannot decode image: name=${file.name}`);
  });
  const scale = maxDimension / Math.max(bitmap.width, bitmap.height);
  if (scale >= 1) {
    return toLocalFile(file, file.name);
  }
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const type = file.type === 'image/png' ? file.type : 'image/jpeg';
  return toLocalFile(await canvas.convertToBlob({ type, quality: 0.8 }), file.name);
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await navigator.permissions.query({ name: 'camera' });
    if (permission.state === 'denied') {
      return { status: 'denied' };
    }
    const [file] = await chooseFiles({ accept: ACCEPTED_TYPES.image, capture: 'environment' });
    return file ? { status: 'taken', file: await scalePhoto(file) } : { status: 'cancelled' };
  },
  openCameraSettings: async () =>
    flash('Allow the camera for this site, from the icon in the address bar.', 'info'),
  async pickPhotos({ limit = 1, maxDimension } = {}) {
    const files = await chooseFiles({ accept: ACCEPTED_TYPES.image, multiple: limit > 1 });
    return Promise.all(files.map(file => scalePhoto(file, maxDimension)));
  },
};

export const documentPicker: DocumentPicker = {
  async pickDocuments({ types = [], multiple = false } = {}) {
    const accept = types.map(type => ACCEPTED_TYPES[type]).join();
    return (await chooseFiles({ accept, multiple })).map(file => toLocalFile(file, file.name));
  },
};
