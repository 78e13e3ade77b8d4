import { sortBy } from 'es-toolkit';

interface Ordered {
  id: string;
  position: number;
  createdAt: string;
}

/** Lines and tasks as the user arranged them. Two phones can give one position twice. */
export const inOrder = <T extends Ordered>(rows: T[]) =>
  sortBy(rows, ['position', 'createdAt', 'id']);

export const nextPosition = (rows: Ordered[]) =>
  rows.reduce((last, row) => Math.max(last, row.position), 0) + 1;
