import { range } from 'es-toolkit';
import type { Row } from '@jobwren/domain/records/collections';
import { uploadContent } from '../uploads';
import { at, type Firm } from './firm';
import { renderScene } from './photoScenes';

export const SIGNED_JOB_TITLE = 'Switchboard and exit light test';
const COORDINATES = { lat: -33.8981, lng: 151.1749 };

const CHECKLIST = [
  'Trip test every safety switch',
  'Check the board for heat and loose terminals',
  'Run exit lights on battery for 90 minutes',
  'Update the log book',
];

const PHOTOS = [
  { scene: 'switchboard', name: 'Main switchboard after testing', time: '08:50' },
  { scene: 'outlet', name: 'Studio outlet, retested', time: '09:35' },
] as const;

/** A line of loops that looks like handwriting. */
function drawSignature(): string {
  const points = range(160).map(step => {
    const height = 40 + 110 * Math.exp(-step / 25) + 25 * Math.sin(step / 9);
    const x = 150 + step * 3.8 + 38 * Math.sin(step / 2.6);
    const y = 330 - step / 3 + height * Math.cos(step / 2.6);
    return `${Math.round(x)} ${Math.round(y)}`;
  });
  return `M${points.join('L')}M230 430L780 380`;
}

/** A finished job with a ticked checklist, tagged photos and the client's signature. */
export async function seedProof({ office, admin }: Firm): Promise<void> {
  const client = await office.post('/clients', {
    name: 'Kingfisher Dance Studio',
    contactName: 'Lena Petrakis',
    email: 'lena@kingfisher.example',
    phone: '02 5550 0177',
    address: '61 Lantern Street, Newtown NSW 2042',
    ...COORDINATES,
  });
  const { id: jobId } = await office.post('/jobs', {
    clientId: client.id,
    title: SIGNED_JOB_TITLE,
  });
  const task = await office.post<Row<'tasks'>>('/tasks', {
    jobId,
    name: 'Test and log',
    checklist: CHECKLIST.join('\n'),
    assigneeIds: [admin.id],
    estHours: 2,
    start: at(-6, '08:00'),
    end: at(-6, '10:00'),
  });
  const workRecord = await admin.post('/work-records', {
    taskId: task.id,
    start: at(-6, '08:05'),
    end: at(-6, '09:55'),
    notes: 'All six safety switches tripped in time. Replaced the battery of the rear exit light.',
    ...COORDINATES,
  });
  await admin.post('/line-items', {
    parentType: 'job',
    parentId: jobId,
    description: 'Exit light battery',
    cost: 18.5,
  });
  for (const { scene, name, time } of PHOTOS) {
    const content = { name, mimeType: 'image/jpeg', buffer: await renderScene(scene) };
    const details = { jobId, workRecordId: workRecord.id, takenAt: at(-6, time), ...COORDINATES };
    await uploadContent(admin, content, { ...details, fromCamera: true });
  }
  for (const [index, item] of CHECKLIST.entries()) {
    await admin.post(`/tasks/${task.id}/tick`, { item, updatedAt: at(-6, `09:${index + 1}5`) });
  }
  await admin.post(`/tasks/${task.id}/status`, { status: 'done' });
  await admin.post('/signatures', {
    jobId,
    name: 'Lena Petrakis',
    strokes: drawSignature(),
    updatedAt: at(-6, '09:55'),
  });
  await office.post(`/jobs/${jobId}/complete`);
}
