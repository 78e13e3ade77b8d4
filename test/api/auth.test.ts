import { describe, expect, test } from 'vitest';
import { caller, enter } from '../../dev/caller';
import { hire, newEmail, PASSWORD, refusalOf, signUp } from '../support/firm';
import { startRealServer } from '../support/realServer';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
const post = (path, body) => caller(server.url).post(path, body);
const signIn = (email, password = PASSWORD) =>
  enter(server.url, '/auth/login', { email, password });

test('an email is the same however it is typed, and has one account', async () => {
  const admin = await signUp(server);
  const { email } = admin.user;
  expect((await signIn(` ${email.toUpperCase()} `)).id).toBe(admin.id);
  expect(await refusalOf(admin.post('/staff/invite', { email }))).toMatchObject({
    status: 409,
    errors: [{ field: 'email' }],
  });
  expect((await server.services.db('passwords').first()).hash).toMatch(/^\$argon2id\$/);
});

test('a rotated refresh token works until its successor is used', async () => {
  const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
  const first = await signUp(server);
  await refresh(first);
  const third = await refresh(await refresh(first));
  expect(await refusalOf(refresh(first))).toMatchObject({ status: 401 });
  await post('/auth/logout', { refreshToken: third.refreshToken });
  expect(await refusalOf(caller(server.url, third.accessToken).get('/business'))).toMatchObject({
    status: 401,
  });
});

test('a reset code works once, and ends other sessions', async () => {
  const admin = await signUp(server);
  const { email } = admin.user;
  expect(await post('/auth/forgot', { email })).toEqual(
    await post('/auth/forgot', { email: newEmail() }),
  );
  const reset = { email, code: await server.codeFor(email), password: 'a brand new one' };
  await post('/auth/redeem', reset);
  expect(await refusalOf(post('/auth/redeem', reset))).toMatchObject({ code: 'auth.wrongCode' });
  expect(await refusalOf(admin.get('/business'))).toMatchObject({ status: 401 });
  expect(await refusalOf(signIn(email))).toMatchObject({ status: 401 });
  expect((await signIn(email, reset.password)).id).toBe(admin.id);
});

describe('correcting an invitation’s address', () => {
  async function correctInvitation() {
    const [admin, mistypedEmail, email] = [await signUp(server), newEmail(), newEmail()];
    const user = await admin.post('/staff/invite', { email: mistypedEmail });
    const oldCode = await server.codeFor(mistypedEmail);
    await admin.post(`/staff/${user.id}/invite`, { email });
    return { admin, user, email, oldCode };
  }

  test('lets the person join with the new address', async () => {
    const { user, email } = await correctInvitation();
    const code = await server.codeFor(email);
    const session = await post('/auth/redeem', { email, code, password: PASSWORD });
    expect(session.user).toMatchObject({ id: user.id, email });
  });

  test('revokes the code that went to the old address', async () => {
    const { email, oldCode } = await correctInvitation();
    const redemption = post('/auth/redeem', { email, code: oldCode, password: PASSWORD });
    expect(await refusalOf(redemption)).toMatchObject({ code: 'auth.wrongCode' });
  });

  test('refuses an address that has an account', async () => {
    const { admin, user } = await correctInvitation();
    const correction = admin.post(`/staff/${user.id}/invite`, { email: admin.user.email });
    expect(await refusalOf(correction)).toMatchObject({ code: 'auth.emailTaken' });
  });
});

test('an expired invitation is refused', async () => {
  const email = newEmail();
  const user = await (await signUp(server)).post('/staff/invite', { email });
  const code = await server.codeFor(email);
  await server.services
    .db('sign_in_codes')
    .where({ user_id: user.id })
    .update({ expires_at: new Date(Date.now() - 1000) });
  expect(await refusalOf(post('/auth/redeem', { email, code, password: PASSWORD }))).toMatchObject({
    code: 'auth.wrongCode',
  });
});

test('deactivation holds from the next request', async () => {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  await admin.patch(`/staff/${worker.id}`, { active: false });
  expect(await refusalOf(worker.get('/jobs'))).toMatchObject({ status: 401 });
  expect(
    await refusalOf(post('/auth/refresh', { refreshToken: worker.refreshToken })),
  ).toMatchObject({ status: 401 });
  expect(await refusalOf(signIn(worker.user.email))).toMatchObject({ code: 'auth.deactivated' });
});

test('sign-in stops after ten wrong passwords', async () => {
  const { email } = (await signUp(server)).user;
  for (let attempt = 0; attempt < 10; attempt++) {
    expect(await refusalOf(signIn(email, 'wrong'))).toMatchObject({ status: 401 });
  }
  expect(await refusalOf(signIn(email))).toMatchObject({ status: 429 });
});

test('by default a server takes one sign-up', async () => {
  const own = await startRealServer({ SIGNUP: '' });
  const results = await Promise.allSettled([signUp(own), signUp(own), signUp(own)]).finally(
    own.stop,
  );
  expect(results.map(result => result.reason?.problem.status ?? 201).sort()).toEqual([
    201, 403, 403,
  ]);
});
