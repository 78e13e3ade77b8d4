import { businessOperations } from '../business/operations';
import { fileOperations } from '../files/operations';
import { invoiceOperations } from '../invoices/operations';
import { jobOperations } from '../jobs/operations';
import { kitOperations } from '../kits/operations';
import { lineOperations } from '../lines/operations';
import { locationOperations } from '../location/operations';
import { proofOperations } from '../proof/operations';
import { purchasingOperations } from '../purchasing/operations';
import { quoteOperations } from '../quotes/operations';
import { repeatOperations } from '../repeats/operations';
import { salesOperations } from '../sales/operations';
import { scheduleOperations } from '../schedule/operations';
import { timeOperations } from '../time/operations';
import { timesheetOperations } from '../timesheets/operations';
import { createVariation } from '../variations/variations';
import type { Operation } from './operation';

/** Every operation. The server's write routes and a phone's queue both come from this list. */
export const operations: Operation[] = [
  ...businessOperations,
  ...salesOperations,
  ...quoteOperations,
  createVariation,
  ...lineOperations,
  ...kitOperations,
  ...purchasingOperations,
  ...jobOperations,
  ...repeatOperations,
  ...proofOperations,
  ...scheduleOperations,
  ...timeOperations,
  ...locationOperations,
  ...timesheetOperations,
  ...invoiceOperations,
  ...fileOperations,
];

const byRoute = new Map<string, Operation>(operations.map(entry => [entry.route, entry]));

export const operationAt = (route: string) => byRoute.get(route);
