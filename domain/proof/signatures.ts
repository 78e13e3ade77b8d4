import { everyone } from '../access/roles';
import { refuse } from '../core/refusal';
import { checkMayWorkOn } from '../jobs/crews';
import { addJobHistory } from '../jobs/history';
import { recordOperations } from '../operations/recordOperations';
import { say } from '../text/say';

export const { create: addSignature, remove: deleteSignature } = recordOperations('signatures', {
  roles: everyone,
  async prepare(ctx, { row }) {
    await checkMayWorkOn(ctx, row.jobId);
    addJobHistory(ctx, row.jobId, say('proof.history.signed', { name: row.name }));
    return { ...row, userId: ctx.actor.id };
  },
  removing(ctx, { jobId, name, userId }) {
    if (ctx.actor.role === 'field' && userId !== ctx.actor.id) {
      refuse(403, 'common.forbidden');
    }
    addJobHistory(ctx, jobId, say('proof.history.signatureDeleted', { name }));
  },
});
