import { hire, newEmail, onMonday, openJob, PASSWORD, recordWork, signUp } from '../support/firm';
import { pdfText } from '../support/pdf';
import { expect, test } from '../support/screens';

async function quoteOneMaterial(app) {
  await app.tab('Sales');
  await app.tap('Add lead');
  await app.submit({ 'What is the work?': 'New switchboard' });
  await app.tap('Add quote');
  await app.tap('Add line');
  await app.submit({ Description: 'Main switch', 'Unit cost': '100', 'Margin on cost': '25' });
}

test('acceptance check 1: a new business has no tasks today, and empty lists', async ({
  openApp,
}) => {
  const app = await openApp();
  await app.tap('Set up a new business');
  await app.submit(
    {
      'Your name': 'Olive Owner',
      Email: newEmail(),
      Password: PASSWORD,
      'Business name': 'Harbour Electrical',
    },
    'Create business',
  );
  await app.see('No tasks today');
  await app.shot('dashboard-empty');
  await app.tab('Sales');
  await app.see('No leads yet');
  await app.shot('sales-empty');
  await app.tab('Jobs');
  await app.see('No jobs yet');
  await app.shot('jobs-empty');
});

test('acceptance check 2: cost 100 at 25% margin and 10% tax comes to 137.50', async ({
  openApp,
  server,
}) => {
  const app = await openApp(await signUp(server, { defaultMargin: '0' }));
  await quoteOneMaterial(app);
  await app.see('1 × $125.00');
  await app.seeFact('GST 10%', '$12.50');
  await app.seeFact('Total', '$137.50');
});

test('acceptance check 4: an accepted quote converts once, with its lines and tasks', async ({
  openApp,
  server,
}) => {
  const app = await openApp(await signUp(server));
  await quoteOneMaterial(app);
  await app.chip('Tasks');
  await app.tap('Add task');
  await app.submit({ 'Task name': 'Swap the board' });
  await app.tap('Mark accepted');
  await app.tap('Convert to job');
  await expect(app.button('Convert to job')).toBeDisabled();
  await app.shot('quote-converted');
  await app.tap('Open job');
  await app.see('J-0001');
  await app.see('Swap the board');
  await app.chip('Materials');
  await app.see('Main switch');
});

test('acceptance check 5: 08:00 to 08:52 at 15 minutes is an entry of 60', async ({
  openApp,
  server,
}) => {
  const worker = await hire(server, await signUp(server));
  const app = await openApp(worker);
  await app.setTime(onMonday('08:00'));
  await app.tap('Clock in');
  await app.see('Clocked in since 8:00');
  await app.setTime(onMonday('08:52'));
  await app.tap('Clock out');
  await app.see('60 min');
  await expect.poll(() => worker.list('/time-entries')).toMatchObject([{ roundedMinutes: 60 }]);
});

test('acceptance check 10: an invoice’s PDF lists its work records, which cannot be billed again', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  const { task } = await openJob(admin, [worker.id]);
  await recordWork(worker, task, '08:00', '10:00', 'Pulled cable');
  await recordWork(worker, task, '11:00', '11:30', 'Fitted outlets');
  const app = await openApp(admin);
  await app.tab('Jobs');
  await app.tapRow('Rewire kitchen');
  await app.chip('Invoices');
  await app.tap('Add invoice');
  await app.tap('Create draft');
  const pdf = await app.download('Share PDF');
  expect(await pdfText(pdf.bytes)).toMatch(
    /Pulled cable 2 h.*Fitted outlets 0.5 h.*GST 10% \$22.50 Total \$247.50/,
  );
  await app.back();
  await app.tap('Add invoice');
  await app.see('No work records to bill.');
});
