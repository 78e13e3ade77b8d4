// Made-up jobs from earlier months, each from lead to payment, so that the reports have a history.
import type { Row } from '@jobwren/domain/records/collections';
import { getWeekday } from '@jobwren/domain/time/zone';
import { at, day, type Firm } from './firm';

/** Earlier than the other demo invoices, so that invoice numbers follow their dates. */
const NEWEST_JOB_WEEKS_AGO = 8;

const pastJobs = [
  { contactName: 'Marlow Cycles', title: 'Shop rewire', dayCount: 3, materialCost: 1840 },
  { contactName: 'Anika Sorensen', title: 'Garden lighting', dayCount: 1, materialCost: 620 },
  { contactName: 'Fig Tree Grocer', title: 'Cool room supply', dayCount: 2, materialCost: 1275 },
  { contactName: 'Devi Raman', title: 'Granny flat wiring', dayCount: 3, materialCost: 2310 },
  { contactName: 'Kiln Lane Pottery', title: 'Kiln circuits', dayCount: 2, materialCost: 980 },
  { contactName: 'Oscar Whitlock', title: 'Garage sub-board', dayCount: 1, materialCost: 745 },
];

type PastJob = (typeof pastJobs)[number];

/** `dayOffset` counts from today. */
const backdate = (dayOffset: number) => ({ updatedAt: at(dayOffset, '16:30') });

async function convertLeadToJob(
  { office, sparky, apprentice }: Firm,
  job: PastJob,
  dayOffset: number,
) {
  const { contactName, title, dayCount, materialCost } = job;
  const when = backdate(dayOffset);
  const hours = dayCount * 16;
  const lead = await office.post('/leads', { title, contactName, ...when });
  const { id } = await office.post('/quotes', { leadId: lead.id, title, ...when });
  for (const line of [
    { description: 'Cable, switchgear and fittings', cost: materialCost },
    { kind: 'labour', description: 'Installation', qty: hours, unit: 'h', cost: 38, sell: 85 },
  ]) {
    await office.post('/line-items', { parentType: 'quote', parentId: id, ...line, ...when });
  }
  const assigneeIds = [sparky.id, apprentice.id];
  await office.post('/tasks', { quoteId: id, name: title, estHours: hours, assigneeIds, ...when });
  await office.post(`/quotes/${id}/accept`, when);
  return office.post<Row<'quotes'>>(`/quotes/${id}/convert`, when);
}

/** Quotes the job on a Monday, works on the following days and invoices it on the Friday. */
async function seedPastJob(firm: Firm, job: PastJob, mondayOffset: number): Promise<void> {
  const { admin, office, sparky, apprentice } = firm;
  const { id: quoteId, jobId } = await convertLeadToJob(firm, job, mondayOffset);
  const [task] = await office.list(`/tasks?jobId=${jobId}`);
  const [material] = await office.list(`/line-items?parentId=${jobId}&kind=material`);
  // One-day jobs run over their budget.
  const finishTime = job.dayCount === 1 ? '16:40' : '15:10';
  const entryIds = [];
  for (let dayIndex = 1; dayIndex <= job.dayCount; dayIndex++) {
    for (const worker of [sparky, apprentice]) {
      const dayOffset = mondayOffset + dayIndex;
      const entry = await worker.post('/time-entries', {
        taskId: task?.id,
        clockIn: at(dayOffset, '07:30'),
        clockOut: at(dayOffset, finishTime),
        updatedAt: at(dayOffset, finishTime),
      });
      entryIds.push(entry.id);
    }
  }
  const onFriday = backdate(mondayOffset + 4);
  await admin.post('/timesheets/approve', { entryIds, ...onFriday });
  await office.post(`/line-items/${material?.id}/use`, onFriday);
  await sparky.post(`/tasks/${task?.id}/status`, { status: 'done', ...onFriday });
  await office.post(`/jobs/${jobId}/complete`, onFriday);
  const { id } = await office.post('/invoices', { jobId, quoteIds: [quoteId], ...onFriday });
  const { total } = await office.post<Row<'invoices'>>(`/invoices/${id}/hand-over`, onFriday);
  const payment = { invoiceId: id, amount: total, date: day(mondayOffset + 15) };
  await office.post('/payments', { ...payment, ...backdate(mondayOffset + 15) });
}

export async function seedPastTrading(firm: Firm): Promise<void> {
  const currentMondayOffset = 1 - getWeekday(day(0));
  for (const [index, job] of pastJobs.entries()) {
    const weeksAgo = NEWEST_JOB_WEEKS_AGO + 2 * (pastJobs.length - 1 - index);
    await seedPastJob(firm, job, currentMondayOffset - 7 * weeksAgo);
  }
  for (const [title, contactName, manualValue, dayOffset] of [
    ['Warehouse heaters', 'Corin Ashby', 5400, -96],
    ['Tennis court lights', 'Lucia Ferraro', 3850, -61],
  ] as const) {
    const lead = { title, contactName, manualValue, stage: 'lost' };
    await firm.office.post('/leads', { ...lead, ...backdate(dayOffset) });
  }
}
