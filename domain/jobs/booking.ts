import { z } from 'zod';
import { officeStaff } from '../access/roles';
import * as field from '../core/fields';
import { refuseField } from '../core/refusal';
import type { Context } from '../operations/context';
import { operation } from '../operations/operation';
import { clientWrites } from '../sales/clients';
import { clients } from '../sales/records';
import { say } from '../text/say';
import { jobWrites } from './jobs';
import { jobs, tasks } from './records';
import { taskWrites } from './tasks';

const bookingInput = z.strictObject({
  id: field.id.optional(),
  title: jobs.editable.title,
  description: jobs.editable.description,
  /** When null, a client is created from `clientName`, `phone`, `email` and `address`. */
  clientId: field.optional(field.id),
  siteId: jobs.editable.siteId,
  clientName: field.text(),
  phone: clients.editable.phone,
  email: clients.editable.email,
  address: clients.editable.address,
  assigneeIds: tasks.editable.assigneeIds,
  start: tasks.editable.start,
  estHours: tasks.editable.estHours,
});

function createClient(ctx: Context, input: z.output<typeof bookingInput>): Promise<string> {
  const { clientName, phone, email, address } = input;
  const name = clientName || refuseField('clientName', 'common.field.required');
  return clientWrites.create.run(ctx, { name, phone, email, address });
}

/** Creates a job without a quote, its first task and, if needed, its client, in one write. */
export const bookJob = operation({
  route: 'POST /jobs/book',
  title: say('jobs.bookJob'),
  kind: 'jobs',
  roles: officeStaff,
  creates: true,
  input: bookingInput,
  async run(ctx, input) {
    const { id, title, description, siteId, assigneeIds, start, estHours } = input;
    const clientId = input.clientId ?? (await createClient(ctx, input));
    const jobId = await jobWrites.create.run(ctx, { id, title, description, clientId, siteId });
    await taskWrites.create.run(ctx, { jobId, name: title, assigneeIds, start, estHours });
    return jobId;
  },
});
