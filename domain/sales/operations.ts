import { addNote, deleteNote } from '../messages/notes';
import { markNoticeRead } from '../messages/notices';
import { clientWrites } from './clients';
import { leadWrites } from './leads';
import { siteWrites } from './sites';

export const salesOperations = [
  leadWrites.create,
  leadWrites.update,
  clientWrites.create,
  clientWrites.update,
  ...Object.values(siteWrites),
  addNote,
  deleteNote,
  markNoticeRead,
];
