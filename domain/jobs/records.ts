import { z } from 'zod';
import * as field from '../core/fields';
import { checklist, checklistTicks } from '../proof/checklistFields';
import { collection } from '../records/collection';

export const jobStatuses = ['scheduled', 'active', 'on_hold', 'complete', 'invoiced'] as const;
export const taskStatuses = ['todo', 'in_progress', 'done'] as const;

const timeUsed = { minutesUsed: field.counter, hoursUsed: field.quantity.default('0') };

export const jobs = collection({
  path: '/jobs',
  fixed: { clientId: field.id },
  editable: {
    title: field.requiredText(),
    description: field.text(field.LONG_TEXT),
    siteId: field.optional(field.id),
    ...field.pin,
    /** Overrides the business's radius. */
    alertRadius: field.optional(field.whole(10, 50_000)),
    budgetHours: field.quantity.default('0'),
    budgetCost: field.money.default('0.00'),
  },
  managed: {
    number: field.optional(z.string()),
    quoteId: field.optional(field.id),
    /** The repeat that created this job, or that was set up from it. */
    repeatJobId: field.optional(field.id),
    status: z.enum(jobStatuses).default('scheduled'),
    ...timeUsed,
    costUsed: field.storedTotal,
    /** Issued invoices, before tax. */
    billed: field.storedTotal,
    /** Unpaid on issued invoices, with tax. */
    owing: field.storedTotal,
    /** Everyone with a task on the job, and those who once had one. */
    crewIds: field.ids(),
    pastCrewIds: field.ids(),
  },
});

export const tasks = collection({
  path: '/tasks',
  fixed: { jobId: field.optional(field.id), quoteId: field.optional(field.id) },
  editable: {
    name: field.requiredText(),
    notes: field.text(field.LONG_TEXT),
    checklist,
    assigneeIds: field.ids(),
    start: field.optional(field.instant),
    end: field.optional(field.instant),
    dependsOn: field.ids(),
    estHours: field.quantity.default('0'),
    ...field.pin,
    position: field.position,
  },
  managed: { status: z.enum(taskStatuses).default('todo'), checklistTicks, ...timeUsed },
});
