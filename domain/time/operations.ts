import { clockIn, clockOut } from './clock';
import { entryWrites } from './entries';
import { workRecordWrites } from './workRecords';

export const timeOperations = [
  clockIn,
  clockOut,
  ...Object.values(entryWrites),
  ...Object.values(workRecordWrites),
];
