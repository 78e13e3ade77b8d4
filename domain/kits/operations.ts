import { addKitToJob, addKitToQuote } from './addKit';
import { createKit, deleteKit, renameKit } from './kits';
import { kitTaskWrites } from './kitTasks';

export const kitOperations = [
  createKit,
  renameKit,
  deleteKit,
  ...Object.values(kitTaskWrites),
  addKitToQuote,
  addKitToJob,
];
