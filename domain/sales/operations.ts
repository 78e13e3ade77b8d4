import { clientWrites } from './clients';
import { leadWrites } from './leads';

export const salesOperations = [
  leadWrites.create,
  leadWrites.update,
  clientWrites.create,
  clientWrites.update,
];
