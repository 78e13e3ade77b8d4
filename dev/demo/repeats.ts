import { at, day, type Firm } from './firm';
import { SIGNED_JOB_TITLE } from './proof';

const TEST_AND_TAG_CHECKLIST = [
  'Test and tag new leads and tools',
  'Trip test the site board',
  'Check the temporary lighting',
];

/** A half-yearly repeat, and a weekly one whose next job the server creates at once. */
export async function seedRepeats({ office, apprentice }: Firm): Promise<void> {
  const [signedJob] = await office.list(`/jobs?title=${encodeURIComponent(SIGNED_JOB_TITLE)}`);
  await office.post('/repeat-jobs', {
    sourceJobId: signedJob?.id,
    interval: 6,
    nextDate: day(176),
  });

  const weeklyJob = await office.post('/jobs/book', {
    title: 'Building site test and tag',
    clientName: 'Ironbark Builders',
    phone: '02 5550 0134',
    email: 'site@ironbark.example',
    address: '3 Quarry Lane, St Peters NSW 2044',
    assigneeIds: [apprentice.id],
    start: at(0, '06:30'),
    estHours: 1,
  });
  const [task] = await office.list(`/tasks?jobId=${weeklyJob.id}`);
  await office.patch(`/tasks/${task?.id}`, { checklist: TEST_AND_TAG_CHECKLIST.join('\n') });
  await office.post('/repeat-jobs', {
    sourceJobId: weeklyJob.id,
    unit: 'weeks',
    nextDate: day(7),
    endDate: day(84),
    leadDays: 7,
  });
}
