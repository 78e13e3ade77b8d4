interface TypedFile {
  name: string;
  mime: string;
}

const PHOTO_EXTENSIONS = new Map([
  ['image/jpeg', '.jpg'],
  ['image/png', '.png'],
  ['image/webp', '.webp'],
  ['image/gif', '.gif'],
]);

export const BINARY_MIME = 'application/octet-stream';
const MIME_PATTERN = /^[\w.+-]{1,60}\/[\w.+-]{1,120}$/;
const EXTENSION_PATTERN = /\.(?!\d+$)[a-z0-9]{1,7}$/i;
const PHOTO_EXTENSION_PATTERN = /\.(jpe?g|png|webp|gif)$/i;
// Control characters, and the characters that common file systems reserve.
const RESERVED_CHARACTERS = /[^ -\uffff]|[/\\:*?"<>|%#]/g;
// At up to 4 bytes a character, this stays within the 255-byte limit of a file name.
const MAX_BASE_NAME_LENGTH = 60;

/** Whether the file has a thumbnail and opens in the photo viewer. SVG and HEIC are documents. */
export const isPhoto = (file: Pick<TypedFile, 'mime'>) => PHOTO_EXTENSIONS.has(file.mime);

/** Lowercases `mime` and removes its parameters. A malformed value becomes `BINARY_MIME`. */
export function normalizeMime(mime: string): string {
  const essence = mime.replace(/;.*/, '').trim().toLowerCase();
  if (essence === 'image/jpg') {
    return 'image/jpeg';
  }
  return MIME_PATTERN.test(essence) ? essence : BINARY_MIME;
}

/** A photo's name is a caption, so its extension comes from `mime`. */
export function splitFileName(file: TypedFile): { baseName: string; extension: string } {
  const baseName = file.name.replace(
    isPhoto(file) ? PHOTO_EXTENSION_PATTERN : EXTENSION_PATTERN,
    '',
  );
  return {
    baseName,
    extension: PHOTO_EXTENSIONS.get(file.mime) ?? file.name.slice(baseName.length),
  };
}

/** The name of `file` after a rename to `baseName`. A document keeps its extension. */
export function joinFileName(file: TypedFile, baseName: string): string {
  const name = baseName.trim();
  const { extension } = splitFileName(file);
  const hasExtension = name.toLowerCase().endsWith(extension.toLowerCase());
  return !name || isPhoto(file) || hasExtension ? name : name + extension;
}

/** A name that is safe on disk, in a header and as an email attachment. */
export function getDownloadName(file: TypedFile): string {
  const { baseName, extension } = splitFileName(file);
  const characters = [...baseName.replace(RESERVED_CHARACTERS, '-').replace(/^\.+/, '')];
  return (characters.slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || 'file') + extension;
}
