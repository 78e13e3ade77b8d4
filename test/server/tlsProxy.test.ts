import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newEmail, PASSWORD, signUp } from '../support/firm';
import { setUpServerFixture } from '../support/serverFixture';
import { startTlsProxy } from '../support/tlsProxy';

const server = setUpServerFixture();
let proxy;
beforeAll(async () => {
  proxy = await startTlsProxy(server.url);
});
afterAll(() => proxy.stop());

test('a phone signs in and receives changes through a TLS proxy', async () => {
  const admin = await signUp(server);
  const login = { email: admin.user.email, password: PASSWORD };
  const { accessToken } = (await proxy.client.post('/auth/login', login)).data;
  const options = { headers: { authorization: `Bearer ${accessToken}` } };
  const { cursor } = (await proxy.client.get('/changes', options)).data;
  const longPoll = proxy.client.get(`/changes?since=${cursor}`, options);
  const lead = await admin.post('/leads', { title: 'Garage lights' });
  expect((await longPoll).data.changes.map(change => change.id)).toContain(lead.id);
});

test('attempts are limited by the client’s address, not the proxy’s', async () => {
  const requestReset = () => proxy.client.post('/auth/forgot', { email: newEmail() });
  await Promise.all(range(100).map(requestReset));
  expect((await requestReset()).status).toBe(429);
  proxy.clientAddress = '192.0.2.2';
  expect((await requestReset()).status).toBe(202);
});
