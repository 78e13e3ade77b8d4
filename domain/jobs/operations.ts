import { takeTask } from './assignment';
import { jobWrites } from './jobs';
import { setTaskStatus, taskWrites } from './tasks';

export const jobOperations = [
  jobWrites.create,
  jobWrites.update,
  ...Object.values(taskWrites),
  setTaskStatus,
  takeTask,
];
