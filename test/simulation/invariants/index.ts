import {
  checkBilledOnce,
  checkConvertedOnce,
  checkDocumentNumbers,
  checkOrderedOnce,
} from './claims';
import { checkAdminCopyMatchesTables, checkPhonesMatchServer } from './convergence';
import { checkFilesStored, checkMailsSentOnce } from './delivery';
import { checkChecklistTicks, checkRepeatJobsCreatedOnce } from './jobs';
import { checkFollowedUpOnce, checkOnlineAnswers } from './online';
import { checkSearchTexts } from './search';
import { checkDocumentTotals, checkInvoiceBalances, checkLeadValues } from './totals';
import { checkUsage } from './usage';
import {
  checkEditsKept,
  checkNoServerErrors,
  checkRecordsKept,
  checkWritesAppliedOnce,
} from './writes';

/** Each invariant takes the end state of a phase, and yields a message for each violation. */
const invariants = [
  checkNoServerErrors,
  checkWritesAppliedOnce,
  checkRecordsKept,
  checkEditsKept,
  checkPhonesMatchServer,
  checkAdminCopyMatchesTables,
  checkBilledOnce,
  checkOrderedOnce,
  checkConvertedOnce,
  checkDocumentNumbers,
  checkDocumentTotals,
  checkInvoiceBalances,
  checkLeadValues,
  checkUsage,
  checkChecklistTicks,
  checkRepeatJobsCreatedOnce,
  checkFilesStored,
  checkMailsSentOnce,
  checkOnlineAnswers,
  checkFollowedUpOnce,
  checkSearchTexts,
];

export const findViolations = endState =>
  invariants.flatMap(check => [...check(endState)].map(message => `${check.name}: ${message}`));
