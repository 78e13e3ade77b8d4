import type { Row } from '@jobwren/domain/records/collections';
import type { Person } from '../caller';
import { at, type Firm } from './firm';
import { winJob } from './wonWork';

/** Records work on `task` from its booked start until `end`, and marks the task done. */
async function completeTask(
  worker: Person,
  task: Row<'tasks'> | undefined,
  end: string,
  notes: string,
) {
  await worker.post('/work-records', { taskId: task?.id, start: task?.start, end, notes });
  await worker.post(`/tasks/${task?.id}/status`, { status: 'done' });
}

async function seedOverBudgetJob(firm: Firm): Promise<void> {
  const { office, sparky, apprentice } = firm;
  const address = '17 Wattle Grove, Dulwich Hill NSW 2203';
  const coordinates = { lat: -33.9046, lng: 151.1389 };
  const { jobId, tasks } = await winJob(
    firm,
    {
      title: 'Terrace rewire',
      contactName: 'Helen Marsh',
      email: 'helen.marsh@mail.example',
      phone: '02 5550 0163',
      address,
      ...coordinates,
    },
    [
      { description: 'Twin and earth cable 1.5 mm²', qty: 120, unit: 'm', cost: 1.22 },
      { description: 'LED downlight, 9 W', qty: 18, cost: 14.9 },
      { description: 'Smoke alarm, 240 V', qty: 3, cost: 48 },
      { kind: 'sundry', description: 'Rubbish removal', cost: 60 },
      { kind: 'labour', description: 'Electrician', qty: 14, unit: 'h', cost: 48, sell: 105 },
    ],
    [
      {
        name: 'Strip old wiring',
        estHours: 5,
        assigneeIds: [sparky.id],
        start: at(-3, '07:30'),
        end: at(-3, '12:30'),
      },
      {
        name: 'Run lighting circuits',
        estHours: 7,
        assigneeIds: [apprentice.id],
        start: at(-2, '08:00'),
        end: at(-2, '15:00'),
      },
      {
        name: 'Fit smoke alarms',
        estHours: 2,
        assigneeIds: [sparky.id],
        start: at(0, '14:00'),
        end: at(0, '16:00'),
        notes: 'Interlink all three. The hallway one goes clear of the skylight.',
      },
    ],
  );
  const { clientId } = await office.get<Row<'jobs'>>(`/jobs/${jobId}`);
  const accessNotes = 'Key is with the neighbour at 19. Keep the gate shut for the dog.';
  const site = await office.post('/sites', { clientId, address, accessNotes, ...coordinates });
  await office.patch(`/jobs/${jobId}`, { siteId: site.id, alertRadius: 800 });

  const [stripping, wiring, alarms] = tasks;
  await office.patch(`/tasks/${wiring?.id}`, { dependsOn: [stripping?.id] });
  await office.patch(`/tasks/${alarms?.id}`, { dependsOn: [wiring?.id] });
  await completeTask(
    sparky,
    stripping,
    at(-3, '16:00'),
    'Found perished rubber cable in both bedrooms, and removed it all.',
  );
  await completeTask(
    apprentice,
    wiring,
    at(-2, '14:45'),
    'Both circuits run and downlights fitted.',
  );

  const [cable, downlights] = await office.list(`/line-items?parentId=${jobId}`);
  await apprentice.post(`/line-items/${cable?.id}/use`, { qty: 145 });
  await apprentice.post(`/line-items/${downlights?.id}/use`);
  await office.post(`/jobs/${jobId}/status-update`, {
    message: 'The new lighting is in and working. Only the smoke alarms are left to fit.',
  });
}

async function seedUnquotedJobs({ office, sparky }: Firm): Promise<void> {
  const repair = await office.post('/jobs/book', {
    title: 'Oven circuit tripping',
    clientName: 'Dev Raman',
    phone: '02 5550 0188',
    email: 'dev.raman@mail.example',
    address: '4/22 Ibis Street, Petersham NSW 2049',
    assigneeIds: [sparky.id],
    start: at(-4, '15:00'),
    estHours: 2,
  });
  const [repairTask] = await office.list<Row<'tasks'>>(`/tasks?jobId=${repair.id}`);
  await completeTask(sparky, repairTask, at(-4, '16:15'), 'Replaced a faulty safety switch.');
  await office.post(`/jobs/${repair.id}/complete`);

  const charger = await office.post('/jobs/book', {
    title: 'Car charger in basement',
    description: 'Waiting for the strata committee to approve the cable route.',
    clientName: 'Anika Brandt',
    phone: '02 5550 0129',
    address: '12/90 Foundry Road, Erskineville NSW 2043',
    estHours: 6,
  });
  await office.post(`/jobs/${charger.id}/hold`);
}

/** One job over its budget, one ready to invoice and one on hold. */
export async function seedJobs(firm: Firm): Promise<void> {
  await seedUnquotedJobs(firm);
  await seedOverBudgetJob(firm);
}
