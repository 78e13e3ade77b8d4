import type { Context } from '../operations/context';
import type { Row } from '../records/collections';

type Line = Row<'lineItems'>;

/** What a quote, a job or an invoice has to say about changes to its lines. */
export interface LineParent {
  saving(ctx: Context, line: Line, before?: Line): Promise<Line>;
  removing(ctx: Context, line: Line): Promise<void>;
}
