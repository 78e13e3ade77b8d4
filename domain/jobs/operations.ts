import { dismissFailedMail } from '../messages/dismissMail';
import { takeTask } from './assignment';
import { bookJob } from './booking';
import { jobWrites } from './jobs';
import { markMaterialUnused, markMaterialUsed } from './materials';
import { cancelJob, completeJob, holdJob, reopenJob } from './status';
import { sendStatusUpdate } from './statusUpdates';
import { setTaskStatus, taskWrites } from './tasks';

export const jobOperations = [
  ...Object.values(jobWrites),
  bookJob,
  holdJob,
  completeJob,
  cancelJob,
  reopenJob,
  sendStatusUpdate,
  dismissFailedMail,
  ...Object.values(taskWrites),
  setTaskStatus,
  takeTask,
  markMaterialUsed,
  markMaterialUnused,
];
