import { refuse } from '@jobwren/domain/core/refusal';
import { nameOf, type Context } from '@jobwren/domain/operations/context';
import type { Kind, Row } from '@jobwren/domain/records/collections';
import type { Source } from '@jobwren/domain/records/source';
import type { Services } from '../services';
import type { Content } from './layout';

export interface Writing {
  mail: Row<'mails'>;
  business: Row<'business'>;
  records: Source;
  services: Services;
}

/** How one kind of mail is written, and what its result means for the record that it is about. */
export interface Letter {
  write(writing: Writing): Promise<Content>;
  /** Runs in the write that marks the mail sent or failed. */
  recordResult?(ctx: Context, mail: Row<'mails'>): Promise<void>;
  /** Tries while the mail server is down. Few by default, since a person is waiting to hear. */
  attempts?: number;
}

export const needed = async <K extends Kind>(records: Source, kind: K, id: string | null) =>
  (await records.get(kind, id)) ?? refuse(404, 'common.notFound', nameOf(kind));
