import { addHistory } from '../messages/history';
import type { Context } from '../operations/context';

/** Field workers on the job see these entries, so `text` must not contain money. */
export const addJobHistory = (ctx: Context, jobId: string, text: string) =>
  addHistory(ctx, { parentType: 'job', parentId: jobId, kind: 'status', text });
