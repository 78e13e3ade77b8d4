import { clockIn, clockOut, switchTask } from './clock';
import { entryWrites } from './entries';
import { recordClockedTime } from './unrecordedTime';
import { workRecordWrites } from './workRecords';

export const timeOperations = [
  clockIn,
  clockOut,
  switchTask,
  ...Object.values(entryWrites),
  ...Object.values(workRecordWrites),
  recordClockedTime,
];
