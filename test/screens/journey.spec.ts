import { writeFile } from 'node:fs/promises';
import { newEmail, PASSWORD } from '../support/firm';
import { pdfText } from '../support/pdf';
import { expect, test } from '../support/screens';

test('from sign-up to an emailed invoice, with the worker offline', async ({ openApp, server }) => {
  const [workerEmail, clientEmail] = [newEmail('wes'), newEmail('casey')];
  const [owner, worker] = [await openApp(), await openApp()];

  await test.step('the owner signs up and invites a worker', async () => {
    await owner.see('Welcome back');
    await owner.shot('sign-in');
    await owner.tap('Set up a new business');
    await owner.fill({
      'Your name': 'Olive Owner',
      Email: newEmail('olive'),
      Password: PASSWORD,
      'Business name': 'Harbour Electrical',
    });
    await owner.shot('set-up');
    await owner.tap('Create business');
    await owner.tab('More');
    await owner.shot('more');
    await owner.tapRow('Staff');
    await owner.tap('Invite');
    await owner.fill({
      Name: 'Wes Worker',
      Email: workerEmail,
      'Cost rate': '40',
      'Charge rate': '$90',
    });
    await owner.shot('invite');
    await owner.tap('Send invitation');
    await owner.see('Invited');
    await owner.shot('staff');
  });

  await test.step('the worker joins with the emailed code', async () => {
    await worker.tap('I have a code');
    await worker.fill({
      Email: workerEmail,
      Code: (await server.codeFor(workerEmail)).toLowerCase(),
      'New password': PASSWORD,
    });
    await worker.shot('code');
    await worker.tap('Set password and sign in');
    await worker.see('No tasks today');
    await expect(worker.page.getByRole('tab')).toHaveText(['Dashboard', 'Jobs', 'Map', 'More']);
  });

  await test.step('the owner quotes a lead and converts the quote', async () => {
    await owner.back();
    await owner.tab('Sales');
    await owner.tap('Add lead');
    await owner.fill({
      'What is the work?': 'Rewire kitchen',
      'Contact name': 'Casey Client',
      Email: clientEmail,
    });
    await owner.shot('lead-form');
    await owner.tap('Save');
    await owner.tap('Add quote');
    await owner.tap('Add line');
    await owner.fill({ Description: 'Switchboard', 'Unit cost': '100' });
    await owner.shot('line-form');
    await owner.tap('Save');
    await owner.tap('Add line');
    await owner.chip('Labour');
    await owner.submit({
      Description: 'Electrician',
      Quantity: '4',
      'Unit cost': '40',
      'Sell price': '90',
    });
    await owner.chip('Tasks');
    await owner.tap('Add task');
    await owner.fill({ 'Task name': 'Rough-in', 'Estimated hours': '4' });
    await owner.tapRow('Assigned to');
    await owner.tick('Wes Worker');
    await owner.shot('choice-sheet');
    await owner.tap('Done');
    await owner.shot('task-form');
    await owner.tap('Save');
    await owner.seeFact('Total', '$533.50');
    await owner.shot('quote');
    await owner.tap('Mark accepted');
    await owner.tap('Convert to job');
    await owner.tap('Open job');
    await owner.see('0 of 4 h');
  });

  await test.step('the worker does the task with no signal, and closes the app', async () => {
    await worker.see('Rough-in');
    await worker.setOffline(true);
    const began = Date.now();
    await worker.tap('Start Rough-in');
    await worker.see('Clocked in since');
    await worker.setTime(began + 2 * 3600_000);
    await worker.tap('Record work');
    await worker.fill({ 'What was done': 'Ran the new circuits' });
    await worker.shot('work-form');
    await worker.tap('Save');
    await worker.tap('Add material');
    await expect(worker.field('Unit cost')).toHaveCount(0);
    await worker.submit({ Description: 'Cable clips', Quantity: '2' });
    await worker.shot('dashboard-clocked-in');
    await worker.tap('Clock out');
    await worker.see('Offline · 4 unsent');

    await worker.open();
    await worker.tap('Offline · 4 unsent');
    await worker.see('Cable clips');
    await worker.shot('sync-offline');
    await owner.see('0 of 4 h');
  });

  await test.step('the signal returns, and the owner sees the budget move', async () => {
    await worker.setOffline(false);
    await worker.see('Everything is sent');
    await owner.see('2 of 4 h');
    await owner.see('$80.00 of $260.00');
    await owner.shot('job');
  });

  await test.step('the owner invoices the work, and the client gets the PDF', async () => {
    await owner.chip('Materials');
    await owner.see('Needs a price');
    await owner.shot('job-materials');
    await owner.tapRow('Cable clips');
    await owner.submit({ 'Unit cost': '8' });
    await owner.chip('Invoices');
    await owner.tap('Add invoice');
    await owner.shot('new-invoice');
    await owner.tap('Create draft');
    await owner.seeFact('Total', '$220.00');
    await owner.tap('Email invoice');
    await owner.shot('send-invoice');
    await owner.tap('Send');
    await owner.see(/^Emailed/);
    await owner.shot('invoice');

    const mail = await server.mailbox.waitFor(clientEmail);
    await writeFile('test-results/screens/invoice.pdf', mail.attachments[0].content);
    expect(mail.subject).toBe('Invoice INV-0001 from Harbour Electrical');
    expect(await pdfText(mail.attachments[0].content)).toMatch(
      /Tax invoice INV-0001.*Casey Client.*Ran the new circuits 2 h \$90.00 \$180.00 Cable clips 2 \$10.00 \$20.00.*GST 10% \$20.00 Total \$220.00/,
    );
  });
});
