import sharp from 'sharp';

export { uploadContent } from '../../dev/uploads';

// File contents have the shape that Playwright's file chooser takes.

export async function createPhoto({ width = 800, height = 600, orientation = 1 } = {}) {
  const buffer = await sharp({ create: { width, height, channels: 3, background: 'steelblue' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export const createDocument = (name = 'plan.pdf', mimeType = 'application/pdf', text = name) => ({
  name,
  mimeType,
  buffer: Buffer.from(text),
});

/** `content` as a picker returns it, readable by the in-memory file system. */
export const toLocalFile = ({ name, mimeType, buffer }) => ({
  name,
  mime: mimeType,
  size: buffer.length,
  uri: URL.createObjectURL(new Blob([buffer], { type: mimeType })),
});

export async function downloadContent(person, path) {
  const response = await person.send('GET', path);
  return Buffer.from(await response.arrayBuffer());
}
