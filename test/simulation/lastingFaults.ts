import { performWrite } from './actions';
import { createInputSource, getRole } from './generators/inputSource';
import { generateSpan } from './generators/time';

const DAY_MS = 24 * 3600_000;

/** Performs a write on the admin's phone and sends it at once. */
async function performAsAdmin(step, route, input) {
  const [phone] = step.phones;
  await performWrite({ ...step, phone }, route, input);
  await phone.exchange.push();
}

/** Actions whose fault outlasts their step. Some end the fault instead, at random. */
export const lastingFaults = {
  wrongClock({ phone, random, journal }) {
    phone.clockError = random.pickOne([-DAY_MS, 0, DAY_MS]);
    if (phone.clockError !== 0) {
      journal.recordFault('wrongClock');
    }
  },

  expiredToken({ phone, journal }) {
    phone.gateway.isTokenExpired = true;
    journal.recordFault('expiredToken');
  },

  mailServerDown({ cluster, random, journal }) {
    const isAvailable = random.nextBoolean(0.5);
    cluster.mailbox.setAvailable(isAvailable);
    if (!isAvailable) {
      journal.recordFault('mailServerDown');
    }
  },

  /** The admin takes a task from the field worker, who then records work on it offline. */
  async reassignment(step) {
    const [, , fieldPhone] = step.phones;
    const fieldStep = { ...step, phone: fieldPhone };
    const source = createInputSource(fieldStep);
    const id = source.pickId(
      'tasks',
      task => task.jobId && task.assigneeIds.includes(source.userId),
    );
    await performAsAdmin(step, 'PATCH /tasks/:id', { id, assigneeIds: [] });
    step.journal.recordFault('reassignment');
    await performWrite(fieldStep, 'POST /work-records', { taskId: id, ...generateSpan(source) });
  },

  /** The admin changes the office user's role while writes of the old role may still be queued. */
  async roleChange(step) {
    const [, officePhone] = step.phones;
    const shouldRestore = getRole(officePhone) !== 'office' || step.random.nextBoolean(0.7);
    const role = shouldRestore ? 'office' : step.random.pickOne(['admin', 'field']);
    await performAsAdmin(step, 'PATCH /staff/:id', { id: officePhone.account.user.id, role });
    if (!shouldRestore) {
      step.journal.recordFault('roleChange');
    }
  },
};
