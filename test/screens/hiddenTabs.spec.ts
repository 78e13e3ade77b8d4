import { signUp } from '../support/firm';
import { test } from '../support/screens';

test('a tab shows what was saved while another tab was selected', async ({ openApp, server }) => {
  const app = await openApp(await signUp(server));
  await app.setOffline(true);
  await app.see(/^0 open leads$/);

  await app.tab('Sales');
  await app.tap('Add lead');
  await app.submit({ 'What is the work?': 'Rewire kitchen', 'Contact name': 'Casey Client' });
  await app.back();
  await app.tab('Dashboard');

  await app.see(/^1 open lead$/);
});
