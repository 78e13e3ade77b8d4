import type { Row } from '@jobwren/domain/records/collections';
import { at, type Firm } from './firm';

/** Takes a lead through its quote to a job, and gives the job's id and tasks. */
export async function winJob({ office }: Firm, lead: object, lines: object[], tasks: object[]) {
  const quote = await office.post('/quotes', { leadId: (await office.post('/leads', lead)).id });
  for (const line of lines) {
    await office.post('/line-items', { parentType: 'quote', parentId: quote.id, ...line });
  }
  for (const task of tasks) {
    await office.post('/tasks', { quoteId: quote.id, ...task });
  }
  await office.post(`/quotes/${quote.id}/accept`);
  const { jobId } = await office.post<{ jobId: string }>(`/quotes/${quote.id}/convert`);
  return { jobId, tasks: await office.list<Row<'tasks'>>(`/tasks?jobId=${jobId}`) };
}

/** A job under way, with yesterday's work recorded and invoiced. */
export async function seedWonWork(firm: Firm): Promise<void> {
  const { office, sparky, apprentice, admin } = firm;
  const { jobId, tasks } = await winJob(
    firm,
    {
      title: 'Café fit-out wiring',
      contactName: 'Little Finch Café',
      email: 'hello@littlefinch.example',
      phone: '02 5550 0117',
      address: '41 Kettle Street, Newtown NSW 2042',
      lat: -33.8972,
      lng: 151.1794,
    },
    [
      { description: 'Switchboard, 24 pole', cost: 412.5 },
      { description: 'Twin and earth cable 2.5 mm²', qty: 180, unit: 'm', cost: 1.84 },
      { kind: 'labour', description: 'Electrician', qty: 24, unit: 'h', cost: 48, sell: 105 },
    ],
    [
      {
        name: 'Rough-in',
        estHours: 8,
        assigneeIds: [sparky.id],
        start: at(-1, '07:30'),
        end: at(-1, '15:30'),
      },
      {
        name: 'Fit switchboard',
        estHours: 10,
        assigneeIds: [sparky.id, apprentice.id],
        start: at(0, '08:00'),
        end: at(0, '13:00'),
      },
      {
        name: 'Test and certify',
        estHours: 6,
        assigneeIds: [admin.id],
        start: at(0, '13:00'),
        end: at(1, '11:00'),
      },
    ],
  );
  const [start, end, taskId] = [at(-1, '07:32'), at(-1, '15:05'), tasks[0]?.id];
  await sparky.post('/time-entries', { taskId, clockIn: start, clockOut: end });
  const work = await sparky.post('/work-records', {
    taskId,
    start,
    end,
    notes: 'Ran the kitchen and counter circuits.',
  });
  await sparky.post(`/tasks/${taskId}/status`, { status: 'done' });
  await sparky.post('/line-items', {
    parentType: 'job',
    parentId: jobId,
    description: 'Cable clips, box of 100',
  });
  const invoice = await office.post('/invoices', { jobId, workRecordIds: [work.id] });
  await office.post(`/invoices/${invoice.id}/send`);
}
