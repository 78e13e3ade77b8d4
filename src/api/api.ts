import type { z } from 'zod';
import type {
  redeemInput,
  SignedIn,
  signInInput,
  signUpInput,
} from '@jobwren/domain/business/signUp';

/** No answer came from our server. The same call may work later. */
export class Unreachable extends Error {
  /** `status` is set if something else answered, such as a proxy. */
  constructor(
    message?: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

/** The session has ended, and a refresh did not bring it back. */
export class SessionEnded extends Error {
  constructor(readonly isDeactivated = false) {
    super('Session ended');
  }
}

export interface Call {
  method?: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  body?: object;
  /** The answer is text, such as CSV, and not JSON. */
  asText?: boolean;
  signal?: AbortSignal;
  /** Called with the sent share of `body`, from 0 to 1. */
  onUploadProgress?(fraction: number): void;
  timeoutSeconds?: number;
}

/** Where and as whom to send, for transfers that the device makes by itself. */
export interface Target {
  baseUrl: string;
  headers: Record<string, string>;
}

export interface Reply {
  status: number;
  data: unknown;
}

/** Each call gives its answer, or throws Refusal, Unreachable or SessionEnded. */
export interface Api {
  request<T>(call: Call): Promise<T>;
  transfer<T>(send: (target: Target) => Promise<Reply>): Promise<T>;
}

export type Account = Pick<SignedIn, 'user' | 'business'>;

export interface Auth {
  signUp(input: z.output<typeof signUpInput>): Promise<Account>;
  signIn(input: z.output<typeof signInInput>): Promise<Account>;
  redeemCode(input: z.output<typeof redeemInput>): Promise<Account>;
  mailResetCode(email: string): Promise<void>;
  signOut(): Promise<void>;
}

export interface Backend {
  auth: Auth;
  api: Api;
}
