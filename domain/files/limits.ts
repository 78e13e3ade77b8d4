import { refuseField } from '../core/refusal';

export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 120;

export const refuseOversizedFile = () =>
  refuseField('file', 'files.tooLarge', { limit: MAX_FILE_MEGABYTES }, 413);

export function checkFileSize(size: number): void {
  if (size === 0) {
    refuseField('file', 'files.empty');
  }
  if (size > MAX_FILE_BYTES) {
    refuseOversizedFile();
  }
}
