import { randomBytes } from 'node:crypto';
import { enter } from '../../dev/caller';

export const PASSWORD = 'correct horse battery';
export const newEmail = (name = 'user') => `${name}.${randomBytes(3).toString('hex')}@example.com`;

/** Signs up a new business, and gives its admin. */
export const signUp = (server, business = {}) =>
  enter(server.url, '/auth/signup', {
    name: 'Olive Owner',
    email: newEmail('olive'),
    password: PASSWORD,
    business: {
      name: 'Test Electrical',
      taxLabel: 'GST',
      taxRate: '10',
      currency: 'AUD',
      defaultMargin: '25',
      timeZone: 'Australia/Sydney',
      ...business,
    },
  });

export async function hire(server, admin, role = 'field', details = {}) {
  const email = newEmail(role);
  const name = role === 'field' ? 'Wes Worker' : 'Offie Clerk';
  await admin.post('/staff/invite', {
    name,
    email,
    role,
    costRate: '40',
    chargeRate: '90',
    ...details,
  });
  return enter(server.url, '/auth/redeem', {
    email,
    code: await server.codeFor(email),
    password: PASSWORD,
  });
}

/** A client, a job and one task on it. */
export async function openJob(office, assigneeIds = [], clientDetails = {}) {
  const client = await office.post('/clients', {
    name: 'Casey Client',
    email: newEmail('casey'),
    address: '12 Harbour Road',
    ...clientDetails,
  });
  const job = await office.post('/jobs', {
    clientId: client.id,
    title: 'Rewire kitchen',
    budgetHours: '10',
    budgetCost: '1000',
  });
  const task = await office.post('/tasks', {
    jobId: job.id,
    name: 'Rough-in',
    estHours: '10',
    assigneeIds,
  });
  return { client, job, task };
}

/** An instant on a fixed working day in Sydney. */
export const onMonday = time => new Date(`2026-11-02T${time}:00+11:00`).toISOString();

export const recordWork = (worker, task, from, to, notes = '') =>
  worker.post('/work-records', {
    taskId: task.id,
    start: onMonday(from),
    end: onMonday(to),
    notes,
  });

/** The problem that a call was refused with. */
export const refusalOf = call =>
  call.then(
    () => Promise.reject(new Error('This was not refused')),
    error => error.problem ?? Promise.reject(error),
  );
