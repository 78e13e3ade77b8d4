import { operations } from '@jobwren/domain/operations/catalogue';
import { favourUncovered, pickWeighted } from '../weights';
import { businessGenerators } from './business';
import { createInputSource, getRole } from './inputSource';
import { invoiceGenerators } from './invoices';
import { jobGenerators } from './jobs';
import { kitGenerators } from './kits';
import { lineGenerators } from './lines';
import { proofGenerators } from './proof';
import { purchasingGenerators } from './purchasing';
import { quoteGenerators } from './quotes';
import { repeatGenerators } from './repeats';
import { salesGenerators } from './sales';
import { timeGenerators } from './time';

/** For each route in the catalogue, a function from an input source to the operation's input. */
export const generators = {
  ...businessGenerators,
  ...salesGenerators,
  ...quoteGenerators,
  ...lineGenerators,
  ...purchasingGenerators,
  ...jobGenerators,
  ...timeGenerators,
  ...invoiceGenerators,
  ...proofGenerators,
  ...repeatGenerators,
  ...kitGenerators,
};

/** Printing a PDF costs as much as a hundred other operations. */
const PDF_WEIGHT = 0.15;
const DELETE_WEIGHT = 0.4;

const ROUTE_WEIGHTS = {
  'POST /line-items': 10,
  'PATCH /line-items/:id': 4,
  'POST /quotes': 2,
  'POST /quotes/:id/accept': 2,
  'POST /quotes/:id/convert': 2,
  'POST /tasks': 2,
  'POST /work-records': 3,
  'POST /invoices': 5,
  'POST /staff/invite': 0.1,
  'POST /staff/:id/invite': 0.1,
  'POST /jobs/:id/status-update': 0.3,
  'POST /quotes/:id/send': PDF_WEIGHT,
  'POST /invoices/:id/send': PDF_WEIGHT,
  'POST /jobs/:id/order': 2 * PDF_WEIGHT,
  'POST /quotes/:id/order': 2 * PDF_WEIGHT,
  'POST /purchase-orders/:id/send': PDF_WEIGHT,
};

const getWeight = route => ROUTE_WEIGHTS[route] ?? (route.startsWith('DELETE') ? DELETE_WEIGHT : 1);

/** Picks an operation that the phone's user may perform. */
export function pickRoute({ phone, random, journal }) {
  const weights = operations
    .filter(({ route, roles }) => route in generators && roles.includes(getRole(phone)))
    .map(({ route }) => [route, getWeight(route)]);
  const uncovered = Object.keys(generators).filter(route => !journal.coverage.has(route));
  return pickWeighted(random, favourUncovered(Object.fromEntries(weights), uncovered));
}

export const generateInput = (step, route) => generators[route](createInputSource(step));
