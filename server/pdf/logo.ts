import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { omit } from 'es-toolkit';
import sharp from 'sharp';
import { adminOnly } from '@jobwren/domain/access/roles';
import { refuseField } from '@jobwren/domain/core/refusal';
import { replaceLogo } from '@jobwren/domain/documents/logo';
import { logos } from '@jobwren/domain/documents/records';
import { checkPhoto } from '../files/images';
import { createStagingDirectory, removeDirectory } from '../files/storage';
import { receiveMultipartFile } from '../http/multipartFile';
import { route } from '../http/route';
import type { Services } from '../services';

const MAX_LOGO_MEGABYTES = 15;
/** The layout's logo box of 64 by 20 mm, at 300 dpi. */
const LOGO_SIZE = { width: 756, height: 236 };

const refuseOversizedFile = () =>
  refuseField('file', 'quotes.logoTooLarge', { limit: MAX_LOGO_MEGABYTES }, 413);

const refuseUnreadableLogo = () => refuseField('file', 'quotes.logoUnreadable');

/** Returns an upright PNG on white, without blank borders, that is small enough to sync. */
async function normalizeLogo(image: Buffer): Promise<Buffer> {
  // sharp trims before it rotates or flattens, so trimming needs a pipeline of its own.
  const flattened = await sharp(image)
    .autoOrient()
    .resize(2000, 2000, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return sharp(flattened)
    .trim({ background: 'white', lineArt: true })
    .resize({ ...LOGO_SIZE, fit: 'inside', withoutEnlargement: true })
    .png({ palette: true })
    .toBuffer();
}

export const createLogoRoute = ({ ledger, settings }: Services) =>
  route({
    route: 'POST /logos',
    title: `Set the business's logo, as multipart: file, an image up to ${MAX_LOGO_MEGABYTES} MB`,
    roles: adminOnly,
    status: 201,
    output: logos.schema,
    async handle({ actor, request, response }) {
      const directory = await createStagingDirectory(settings);
      try {
        const { path } = await receiveMultipartFile(request, response, {
          filePath: join(directory, 'logo'),
          maxBytes: MAX_LOGO_MEGABYTES * 1024 * 1024,
          refuseOversizedFile,
        });
        await checkPhoto(path, refuseUnreadableLogo);
        const png = await normalizeLogo(await readFile(path)).catch(refuseUnreadableLogo);
        const dataUri = `data:image/png;base64,${png.toString('base64')}`;
        return omit(await ledger.write(actor, ctx => replaceLogo(ctx, dataUri)), ['stamps']);
      } finally {
        await removeDirectory(directory);
      }
    },
  });
