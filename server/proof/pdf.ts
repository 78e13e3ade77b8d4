import { loadProofContent, type ProofPhoto } from '@jobwren/domain/proof/content';
import { renderProof } from '@jobwren/domain/proof/document';
import { readPhoto } from '../files/storage';
import type { Services } from '../services';

/** About 240 dpi at the printed width of a photo. */
const PHOTO_DIMENSION = 800;

export async function printProof(
  { ledger, printer, settings }: Services,
  businessId: string,
  jobId: string,
) {
  const content = await ledger.read({ businessId }, records => loadProofContent(records, jobId));
  const photos: ProofPhoto[] = [];
  for (const file of content.photos) {
    const jpeg = await readPhoto(settings, file, PHOTO_DIMENSION);
    photos.push({ file, dataUri: `data:image/jpeg;base64,${jpeg.toString('base64')}` });
  }
  const { fileName, html } = renderProof(content, photos);
  return { fileName, pdf: await printer.print(html) };
}
