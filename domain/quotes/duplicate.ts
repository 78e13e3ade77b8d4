import { pick } from 'es-toolkit';
import { officeStaff } from '../access/roles';
import { derivedId } from '../operations/context';
import { operation } from '../operations/operation';
import { inOrder } from '../records/order';
import { say } from '../text/say';
import { quoteWrites } from './quotes';

export const COPIED_FIELDS = [
  'title',
  'clientId',
  'leadId',
  'siteId',
  'specification',
  'terms',
  'taxRate',
  'layout',
] as const;

/**
 * Makes a new draft with the same details, lines and tasks. Attachments and task dates are not
 * copied. Any other input field replaces the original's. A copy of an unaccepted variation
 * for the same client is a variation of the same job.
 */
export const duplicateQuote = operation({
  route: 'POST /quotes/:id/duplicate',
  title: say('quotes.duplicate'),
  kind: 'quotes',
  roles: officeStaff,
  creates: true,
  input: quoteWrites.update.input,
  async run(ctx, { id, ...overrides }) {
    const original = await ctx.find('quotes', id);
    const copyId = await quoteWrites.create.run(ctx, {
      ...pick(original, COPIED_FIELDS),
      ...overrides,
    });
    const copy = await ctx.related('quotes', copyId);
    const isRevision =
      original.status !== 'converted' && copy.clientId === original.clientId && !copy.leadId;
    if (isRevision) {
      ctx.update('quotes', copy, { variationOfJobId: original.variationOfJobId });
    }
    const getCopiedId = (sourceId: string) => derivedId(copyId, sourceId);

    inOrder(await ctx.records.list('lineItems', { parentId: id })).forEach((line, index) =>
      ctx.insert('lineItems', {
        ...line,
        id: getCopiedId(line.id),
        parentId: copyId,
        position: index + 1,
        addedBy: ctx.actor.id,
        ordered: false,
        purchaseOrderId: null,
        invoiceId: null,
      }),
    );
    for (const task of await ctx.records.list('tasks', { quoteId: id })) {
      ctx.insert('tasks', {
        ...pick(task, ['name', 'notes', 'checklist', 'assigneeIds', 'estHours', 'position']),
        id: getCopiedId(task.id),
        quoteId: copyId,
        dependsOn: task.dependsOn.map(getCopiedId),
      });
    }
    return copyId;
  },
});
