import { PDFDocument } from '@cantoo/pdf-lib';
import type { Row } from '@jobwren/domain/records/collections';
import type { Person } from '../caller';
import { uploadContent } from '../uploads';
import { at, type Firm } from './firm';
import { renderScene, type SceneName } from './photoScenes';

const JOB_TITLE = 'Café fit-out wiring';
/** About five metres. */
const PHOTO_SPACING_DEGREES = 0.00005;

const PHOTOS: { scene: SceneName; name: string; time: string }[] = [
  { scene: 'oldFuses', name: 'Old fuse board, before work', time: '07:41' },
  { scene: 'roughIn', name: 'Kitchen wall rough-in', time: '10:18' },
  { scene: 'outlet', name: 'Counter outlet', time: '12:52' },
  { scene: 'pendants', name: 'Pendants over the counter', time: '14:20' },
  { scene: 'switchboard', name: 'New switchboard, trial fit', time: '14:58' },
];

const DOCUMENTS = {
  'Circuit schedule': ['1  Coffee machine, 32 A', '2  Dishwasher, 20 A', '3  Lighting, 10 A'],
  'Safe work method statement': ['Isolate and lock out the supply.', 'Test before you touch.'],
};

async function uploadPdf(person: Person, jobId: string, title: string, lines: string[]) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  page.drawText(`${title} (made-up demo)`, { x: 50, y: 780, size: 20 });
  page.drawText(lines.join('\n'), { x: 50, y: 740, size: 12 });
  const content = { name: `${title}.pdf`, mimeType: 'application/pdf', buffer: await pdf.save() };
  await uploadContent(person, content, { jobId, takenAt: at(-3, '09:10') });
}

/** Adds the office's documents and yesterday's photos to the job of `seedWonWork`. */
export async function seedFiles({ office, sparky }: Firm): Promise<void> {
  const [job] = await office.list<Row<'jobs'>>(`/jobs?title=${encodeURIComponent(JOB_TITLE)}`);
  if (!job || job.lat === null || job.lng === null) {
    throw new Error(`Demo job with a pin not found: title=${JOB_TITLE}`);
  }
  const [workRecord] = await sparky.list(`/work-records?jobId=${job.id}`);

  for (const [title, lines] of Object.entries(DOCUMENTS)) {
    await uploadPdf(office, job.id, title, lines);
  }
  for (const [index, { scene, name, time }] of PHOTOS.entries()) {
    const content = { name, mimeType: 'image/jpeg', buffer: await renderScene(scene) };
    await uploadContent(sparky, content, {
      jobId: job.id,
      workRecordId: workRecord?.id ?? '',
      fromCamera: true,
      takenAt: at(-1, time),
      lat: job.lat + (index + 1) * PHOTO_SPACING_DEGREES,
      lng: job.lng + (index % 2) * PHOTO_SPACING_DEGREES,
    });
  }
}
