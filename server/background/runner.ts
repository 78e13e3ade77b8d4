import { mapValues } from 'es-toolkit';
import { Logger, parseCronItems, run, type Task } from 'graphile-worker';
import { removeStoredFile } from '../files/storage';
import { deliverMail } from '../mail/deliver';
import { deleteEdition } from '../purchasing/editionCleanup';
import { createRepeatJobs } from '../repeats/createRepeatJobs';
import { sendReminder } from '../sales/sendReminder';
import type { Services } from '../services';
import { periodicTasks } from './periodicTasks';
import { flagLongShift } from '../timesheets/flagLongShift';
import type { BackgroundTask, Subject } from './task';
import type { TaskName } from './triggers';

const tasks: Record<TaskName, BackgroundTask> = {
  deliverMail,
  removeStoredFile,
  deleteEdition,
  sendReminder,
  flagLongShift,
  createRepeatJobs,
};

export function startBackgroundJobs(services: Services) {
  return run({
    connectionString: services.settings.DATABASE_URL,
    concurrency: 4,
    maxPoolSize: 5,
    noHandleSignals: true,
    parsedCronItems: parseCronItems(
      Object.entries(periodicTasks).map(([task, { schedule }]) => ({ task, match: schedule })),
    ),
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') {
        services.log.warn(message);
      }
    }),
    taskList: {
      ...mapValues(
        tasks,
        (task): Task =>
          (subject, { job }) =>
            task(services, subject as Subject, job.attempts),
      ),
      ...mapValues(periodicTasks, task => () => task.run(services)),
    },
  });
}
