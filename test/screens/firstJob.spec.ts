import { signUp } from '../support/firm';
import { test } from '../support/screens';

test('a new sole trader bills a first job from the clock alone', async ({ openApp, server }) => {
  const app = await openApp(await signUp(server));
  await app.tapRow('Set your hourly rates');
  await app.submit({ 'Charge rate': '80' });
  await app.tapRow('Book your first job');
  await app.submit({ 'What is the work?': 'Burst pipe', 'Client name': 'Bob Stone' }, 'Book job');
  await app.back();

  await app.tap('Start Burst pipe');
  await app.see('Clocked in since');
  await app.setTime(Date.now() + 90 * 60_000);
  await app.tap('Clock out');

  await app.tab('More');
  await app.tapRow('Not yet billed');
  await app.tap('Choose items');
  await app.tap('Add as work');
  await app.seeFact('Before tax', '$120.00');
});
