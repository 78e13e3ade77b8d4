import { tickChecklistItem } from './checklist';
import { addSignature, deleteSignature } from './signatures';

export const proofOperations = [tickChecklistItem, addSignature, deleteSignature];
