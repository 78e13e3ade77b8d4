import * as field from '../core/fields';
import { tasks } from '../jobs/records';
import { collection } from '../records/collection';

/** The limit on a kit's lines, and separately on its tasks. */
export const MAX_KIT_ITEMS = 200;

/** A reusable set of lines and tasks. Its lines are `lineItems` whose `parentType` is `kit`. */
export const kits = collection({
  path: '/kits',
  fixed: {},
  editable: { name: field.requiredText() },
  managed: {},
});

const { name, notes, checklist, estHours, position } = tasks.editable;

/** A task template. It is not in `tasks`, where a row without a job or a quote is an event. */
export const kitTasks = collection({
  path: '/kit-tasks',
  fixed: { kitId: field.id },
  editable: { name, notes, checklist, estHours, position, predecessorIds: field.ids() },
  managed: {},
});

/** The fields that are copied unchanged into a kit and out of it. */
export const KIT_TASK_FIELDS = ['name', 'notes', 'checklist'] as const;
export const KIT_LINE_FIELDS = [
  'kind',
  'supplierId',
  'code',
  'description',
  'unit',
  'taxRate',
] as const;
