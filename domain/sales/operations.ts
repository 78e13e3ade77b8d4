import { addNote, deleteNote } from '../messages/notes';
import { markNoticeRead } from '../messages/notices';
import { accountWrites } from './accounts';
import { clientWrites } from './clients';
import { convertAccount, convertLead } from './conversion';
import { deleteAccount, deleteClient, deleteLead } from './deletion';
import { leadWrites } from './leads';
import { siteWrites } from './sites';

export const salesOperations = [
  ...Object.values(leadWrites),
  convertLead,
  deleteLead,
  ...Object.values(accountWrites),
  convertAccount,
  deleteAccount,
  ...Object.values(clientWrites),
  deleteClient,
  ...Object.values(siteWrites),
  addNote,
  deleteNote,
  markNoticeRead,
];
