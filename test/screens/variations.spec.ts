import { signUp } from '../support/firm';
import { createQuotedJob } from '../support/quotedJob';
import { expect, test } from '../support/screens';

test('a variation written and accepted offline joins its job', async ({ openApp, server }) => {
  const office = await signUp(server);
  const { jobId } = await createQuotedJob(office, []);
  const app = await openApp(office);
  await app.tab('Jobs');
  await app.tapRow('Rewire kitchen');
  await app.setOffline(true);
  await app.seeNo('Quote and variations');
  await app.tap('Job actions');
  await app.tapRow('Add variation');
  await app.fill({ Title: 'Pendant over the bench' });
  await app.shot('variation-new');
  await app.tap('Create variation');
  await app.tap('Add line');
  await app.submit({ Description: 'Pendant light', 'Unit cost': '80' });
  await app.tap('Mark accepted');
  await app.shot('variation-confirm');
  await app.tap('Accept and add');
  await app.see('Added to job');
  await app.shot('variation-added');
  await app.tap('Open job');
  await app.text('$385.00').scrollIntoViewIfNeeded();
  await app.see('Quote and variations');
  await app.shot('variation-job');

  await app.setOffline(false);
  await expect.poll(async () => (await office.get(`/jobs/${jobId}`)).budgetCost).toBe('280.00');
});
