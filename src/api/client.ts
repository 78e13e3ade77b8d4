import axios from 'axios';
import type { SignedIn, Tokens } from '@jobwren/domain/business/signUp';
import { Refusal, type Problem } from '@jobwren/domain/core/refusal';
import type { Keychain } from '../device/device';
import {
  SessionEnded,
  Unreachable,
  type Api,
  type Backend,
  type Call,
  type Reply,
  type Target,
} from './api';

const isProblem = (data: unknown): data is Problem =>
  typeof data === 'object' && data !== null && 'code' in data && 'detail' in data;

function answerOf<T>({ status, data }: Reply): T {
  if (status >= 200 && status < 300) {
    return data as T;
  }
  // An error page from a proxy or a Wi-Fi portal is no refusal of ours.
  throw isProblem(data) ? new Refusal(data) : new Unreachable(`HTTP ${status}`, status);
}

const over =
  (call: Call) =>
  (target: Target): Promise<Reply> =>
    axios
      .request({
        baseURL: target.baseUrl,
        headers: target.headers,
        method: call.method,
        url: call.path,
        params: call.query,
        data: call.body,
        signal: call.signal,
        onUploadProgress:
          call.onUploadProgress && (event => call.onUploadProgress?.(event.progress ?? 0)),
        timeout: (call.timeoutSeconds ?? 20) * 1000,
        responseType: call.asText ? 'text' : 'json',
        transitional: { silentJSONParsing: false },
        validateStatus: null,
      })
      .then(({ status, data }) => ({
        status,
        data: call.asText && status >= 400 ? JSON.parse(data) : data,
      }))
      .catch(error => Promise.reject(new Unreachable(error.message)));

/** The server over HTTP, with the session's tokens in the keychain. */
export function httpBackend(baseUrl: string, keychain: Keychain): Backend {
  let held: Tokens | null | undefined;
  let refreshing: Promise<Tokens> | undefined;

  const post = async <T>(path: string, body: object) =>
    answerOf<T>(await over({ method: 'POST', path, body })({ baseUrl, headers: {} }));

  async function storedTokens(): Promise<Tokens | null> {
    if (held === undefined) {
      const secret = await keychain.read();
      held ??= secret ? (JSON.parse(secret) as Tokens) : null;
    }
    return held;
  }

  async function keep({ accessToken, refreshToken }: Tokens): Promise<Tokens> {
    await keychain.write(JSON.stringify({ accessToken, refreshToken }));
    return (held = { accessToken, refreshToken });
  }

  async function refresh(expired: Tokens): Promise<Tokens> {
    const fresh = await post<Tokens>('/auth/refresh', { refreshToken: expired.refreshToken }).catch(
      error => {
        if (error instanceof Refusal && error.problem.status === 401) {
          throw new SessionEnded(error.problem.code === 'auth.deactivated');
        }
        throw error;
      },
    );
    return held === expired ? keep(fresh) : Promise.reject(new SessionEnded());
  }

  const transfer: Api['transfer'] = async send => {
    const sendWith = (tokens: Tokens | null) =>
      tokens
        ? send({ baseUrl, headers: { Authorization: `Bearer ${tokens.accessToken}` } })
        : Promise.reject(new SessionEnded());
    const isExpired = (reply: Reply) => reply.status === 401 && isProblem(reply.data);

    const used = await storedTokens();
    let reply = await sendWith(used);
    if (used && isExpired(reply)) {
      // Calls that expire together share one refresh.
      if (held === used) {
        await (refreshing ??= refresh(used).finally(() => (refreshing = undefined)));
      }
      reply = await sendWith(await storedTokens());
    }
    return isExpired(reply) ? Promise.reject(new SessionEnded()) : answerOf(reply);
  };

  const enter = (path: string) => async (input: object) => {
    const { user, business, ...tokens } = await post<SignedIn>(path, input);
    await keep(tokens);
    return { user, business };
  };

  return {
    api: { transfer, request: call => transfer(over(call)) },
    auth: {
      signUp: enter('/auth/signup'),
      signIn: enter('/auth/login'),
      redeemCode: enter('/auth/redeem'),
      mailResetCode: email => post('/auth/forgot', { email }),
      async signOut() {
        const refreshToken = (await storedTokens())?.refreshToken;
        held = null;
        await keychain.clear();
        if (refreshToken) {
          // Not awaited: signing out works offline, and a session that nobody holds expires by itself.
          post('/auth/logout', { refreshToken }).catch(() => {});
        }
      },
    },
  };
}
