import { pick } from 'es-toolkit';
import { z } from 'zod';
import * as field from '../core/fields';
import { jobs, tasks } from '../jobs/records';
import { lineItems } from '../lines/records';
import { quotes } from '../quotes/records';
import { collection } from '../records/collection';

export const repeatUnits = ['weeks', 'months'] as const;

/** The fields that a template copies unchanged from a job, its tasks, its lines and its quote. */
export const COPIED_FIELDS = {
  job: ['lat', 'lng', 'alertRadius', 'budgetHours', 'budgetCost'],
  task: ['name', 'notes', 'checklist', 'assigneeIds', 'dependsOn', 'estHours', 'lat', 'lng'],
  line: [
    'kind',
    'supplierId',
    'code',
    'description',
    'unit',
    'cost',
    'marginPct',
    'sell',
    'taxRate',
  ],
  quote: ['specification', 'terms', 'taxRate', 'layout'],
} as const;

/** A task's time on the wall clock, so that it stays the same across a daylight saving change. */
const timeSlot = z.object({
  /** Calendar days after the job's first day. */
  dayOffset: z.number(),
  /** Minutes since midnight of the task's day. `endMinute` can fall on a later day. */
  startMinute: z.number(),
  endMinute: z.number().nullable(),
});
export type TimeSlot = z.output<typeof timeSlot>;

const templateLine = z.object({
  ...pick(lineItems.editable, COPIED_FIELDS.line),
  qty: field.quantity,
  needsPrice: z.boolean(),
});
export type TemplateLine = z.output<typeof templateLine>;

const jobTemplate = z.object({
  job: z.object(pick(jobs.editable, COPIED_FIELDS.job)),
  tasks: z.array(
    z.object({
      ...pick(tasks.editable, COPIED_FIELDS.task),
      /** The id of the original task, which `dependsOn` refers to. */
      id: field.id,
      slot: timeSlot.nullable(),
    }),
  ),
  /** The planned lines that `quote` does not hold. */
  lines: z.array(templateLine),
  /** The fixed price of each occurrence. Null bills it from its work records and materials. */
  quote: z
    .object({ ...pick(quotes.editable, COPIED_FIELDS.quote), lines: z.array(templateLine) })
    .nullable(),
});
export type JobTemplate = z.output<typeof jobTemplate>;

export const repeatJobs = collection({
  path: '/repeat-jobs',
  /** The job that `template` was first copied from. It may have been deleted since. */
  fixed: { sourceJobId: field.id },
  editable: {
    title: jobs.editable.title,
    description: jobs.editable.description,
    interval: field.whole(1, 120).default(1),
    unit: z.enum(repeatUnits).default('months'),
    /** The first occurrence that has no job yet. */
    nextDate: field.date,
    /** No occurrence falls after this date. */
    endDate: field.optional(field.date),
    /** How many days before an occurrence its job is created. */
    leadDays: field.whole(0, 90).default(14),
    /** Moves a visit that falls on a day off to the next working day. */
    workingDaysOnly: field.flag(true),
  },
  managed: {
    clientId: field.id,
    siteId: field.optional(field.id),
    status: z.enum(['active', 'paused', 'stopped']).default('active'),
    /** The day that a monthly repeat returns to after a shorter month. */
    dayOfMonth: z.number(),
    template: jobTemplate,
    createdBy: field.id,
  },
});
