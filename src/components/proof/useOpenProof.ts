import { useTranslation } from 'react-i18next';
import { loadProofContent, type ProofPhoto } from '@jobwren/domain/proof/content';
import { renderProof } from '@jobwren/domain/proof/document';
import type { Row } from '@jobwren/domain/records/collections';
import type { Source } from '@jobwren/domain/records/source';
import { useSharePdf } from '../../hooks/documents';
import { flash } from '../../hooks/feedback';
import { useFileReader } from '../../hooks/fileContent';

/** Photos are inlined in the HTML, so their total size as base64 is capped to bound memory use. */
const MAX_PHOTO_CHARACTERS = 32_000_000;

/** Returns a function that prints a job's proof of work from the local copy, and opens it. */
export function useOpenProof(jobId: string) {
  const { t } = useTranslation();
  const readFile = useFileReader();
  const openPdf = useSharePdf('open');

  async function readPhotos(files: Row<'files'>[]): Promise<ProofPhoto[]> {
    const photos: ProofPhoto[] = [];
    let remainingCharacters = MAX_PHOTO_CHARACTERS;
    for (const file of files) {
      const base64 = await readFile(file, 'thumbnail');
      if (base64 && base64.length <= remainingCharacters) {
        // A thumbnail is JPEG whatever `file.mime` is. Web views detect the format from the content.
        photos.push({ file, dataUri: `data:${file.mime};base64,${base64}` });
        remainingCharacters -= base64.length;
      }
    }
    return photos;
  }

  async function renderDocument(records: Source) {
    const content = await loadProofContent(records, jobId);
    const photos = await readPhotos(content.photos);
    if (photos.length < content.photoCount) {
      flash(t('proof.photosOmitted', { count: content.photoCount - photos.length }), 'warning');
    }
    return renderProof(content, photos);
  }

  return () => openPdf(renderDocument, jobId);
}
