import { officeStaff } from '../access/roles';
import { cents, sum } from '../money/decimal';
import { recordOperations } from '../operations/recordOperations';
import type { Row } from '../records/collections';

const { create, update } = recordOperations('clients', { roles: officeStaff });

export const clientWrites = { create, update };

/** The unpaid amount of a client's jobs, tax included. Unpaid jobs never leave the working set. */
export const getBalanceOwing = (jobs: Row<'jobs'>[]) => cents(sum(jobs.map(job => job.owing)));
