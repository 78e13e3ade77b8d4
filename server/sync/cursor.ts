import { NIL } from 'uuid';
import { refuseField } from '@jobwren/domain/core/refusal';
import { kinds, type Ref } from '@jobwren/domain/records/collections';

/**
 * A version, and that version's random token, by which the server notices a restored database.
 * While a fresh copy is being paged, it also holds the last record sent.
 */
export interface Cursor {
  version: number;
  token: string;
  reached?: Ref;
}

export const START_OF_COPY: Ref = { kind: 'business', id: NIL };

export const writeCursor = ({ version, token, reached }: Cursor) =>
  [version, token, ...(reached ? [reached.kind, reached.id] : [])].join('.');

const CURSOR = new RegExp(
  `^(\\d{1,15})\\.(\\w+)(?:\\.(${kinds.join('|')})\\.([\\da-f]{8}(?:-[\\da-f]{4}){3}-[\\da-f]{12}))?$`,
);

export function readCursor(text: string): Cursor {
  const [, version, token = '', kind, id] =
    CURSOR.exec(text) ?? refuseField('since', 'common.field.invalid');
  return { version: Number(version), token, reached: kind ? ({ kind, id } as Ref) : undefined };
}
