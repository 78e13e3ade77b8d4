import type { Ref } from '@jobwren/domain/records/collections';
import type { Source } from '@jobwren/domain/records/source';

export interface PushMessage {
  title: string;
  body: string;
  /** The record that the message opens. */
  target: Ref;
}

export interface PushGateway {
  /** Subscribes this installation to the signed-in user's messages. */
  register(deviceToken: string): Promise<void>;
  /** Calls `handler` with each message that the user taps. Returns an unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

/** The signed-in user that a gateway is created for. */
export interface PushSession {
  userId: string;
  /** The user's local records, including queued writes. */
  records: Source;
}
