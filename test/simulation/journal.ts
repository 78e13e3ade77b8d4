import { isEqual } from 'es-toolkit';
import { FAILED_ORDER_ROUTES, ORDER_ROUTES } from './generators/purchasing';

/** What the simulation did and observed in one round. The invariants compare the end state with it. */
export class Journal {
  /** Every write that a phone stored, by id, in the order in which they were made. */
  writes = new Map();
  /** The ids of refused writes that a user discarded or did over. */
  dismissedWriteIds = new Set();
  /** The versions at which the servers reported each write as applied, by write id. */
  appliedVersions = new Map();
  appliedRoutes = new Set();
  /** The content of every file that a phone stored, by id. */
  fileContents = new Map();
  deletedFileIds = new Set();
  /** The email whose link a client used, by the name or reason that they typed. */
  answeredMails = new Map();
  /** The ids of the records whose background job was interrupted by a fault. */
  interruptedJobIds = new Set();
  /** The requests and writes that a server answered with status 500. */
  serverErrors = [];
  /** The name of each fault that took effect. */
  faults = [];
  /** The faults that took effect, and the routes of the writes that are applied or still queued. */
  coverage = new Set();
  trace = [];

  addTrace(event, details = {}) {
    this.trace.push({ ms: Math.round(performance.now()), event, ...details });
  }

  recordFault(name) {
    this.faults.push(name);
    this.coverage.add(name);
    this.addTrace('fault', { name });
  }

  /** Records the entries of the phone's outbox that are new or corrected. */
  recordWrites(phone) {
    for (const { write } of phone.outbox.entries) {
      if (!isEqual(this.writes.get(write.id), write)) {
        this.coverage.add(write.route);
        this.addTrace('write', { phone: phone.name, ...write });
      }
      // Also after a restart, so that the next comparison is by reference.
      this.writes.set(write.id, write);
    }
  }

  /** Call with empty queues. A route stays uncovered while a route that needs it is. */
  updateCoverage() {
    this.coverage = new Set([...this.appliedRoutes, ...this.faults]);
    if (!FAILED_ORDER_ROUTES.every(route => this.coverage.has(route))) {
      ORDER_ROUTES.forEach(route => this.coverage.delete(route));
    }
  }

  recordOutcomes(outcomes) {
    for (const { id, status, version, problem } of outcomes) {
      this.addTrace('outcome', { id, status, version, code: problem?.code });
      const { route } = this.writes.get(id) ?? {};
      if (status === 'applied') {
        this.appliedRoutes.add(route);
        this.coverage.add(route);
        this.appliedVersions.set(id, (this.appliedVersions.get(id) ?? new Set()).add(version));
      } else if (status === 'crashed') {
        this.serverErrors.push(JSON.stringify(this.writes.get(id)));
      } else if (!this.appliedRoutes.has(route)) {
        this.coverage.delete(route);
      }
    }
  }
}
