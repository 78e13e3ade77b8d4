import type { SignedIn } from '@jobwren/domain/business/signUp';
import { Refusal } from '@jobwren/domain/core/refusal';
import type { Row } from '@jobwren/domain/records/collections';

/** One person's calls to the HTTP API, for the demo business and for tests. A refusal throws. */
export function caller(serverUrl: string, accessToken = '') {
  function send(method: string, path: string, body?: object, headers?: Record<string, string>) {
    const isJson = body && !(body instanceof FormData || body instanceof URLSearchParams);
    return fetch(serverUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        authorization: `Bearer ${accessToken}`,
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  }

  const answer =
    (method: string) =>
    async <T = Row>(path: string, body?: object, headers?: Record<string, string>): Promise<T> => {
      const response = await send(method, path, body, headers);
      const json = response.status === 204 ? undefined : await response.json();
      return response.ok ? json : Promise.reject(new Refusal(json));
    };

  return {
    send,
    get: answer('GET'),
    post: answer('POST'),
    patch: answer('PATCH'),
    delete: answer('DELETE'),
    list: async <T = Row>(path: string) => (await answer('GET')<{ items: T[] }>(path)).items,
  };
}

/** Goes through one of the ways in, and gives that person's caller with their session. */
export async function enter(serverUrl: string, path: string, body: object) {
  const session = await caller(serverUrl).post<SignedIn>(path, body);
  return { ...caller(serverUrl, session.accessToken), ...session, id: session.user.id };
}

export type Person = Awaited<ReturnType<typeof enter>>;
