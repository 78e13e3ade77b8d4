import { createPhoto, uploadContent } from '../support/files';
import { onMonday, recordWork } from '../support/firm';
import { createIssuedInvoice } from '../support/invoices';
import { pdfText } from '../support/pdf';
import { createChecklistJob } from '../support/proof';
import { expect, test } from '../support/screens';

async function openJobScreen(app) {
  await app.tab('Jobs');
  await app.tapRow('Rewire kitchen');
  return app;
}

/** Drags through `points`, which are fractions of the signature box's width and height. */
async function drawStroke({ page }, points) {
  const box = await page.getByRole('img', { name: 'Signature box' }).boundingBox();
  const moveTo = ([x, y]) =>
    page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 4 });
  await moveTo(points[0]);
  await page.mouse.down();
  for (const point of points.slice(1)) {
    await moveTo(point);
  }
  await page.mouse.up();
}

/** Taps `button`, and returns the text of the PDF that it opens. Headless Chromium has no viewer. */
async function readOpenedPdf(app, button) {
  await app.page.evaluate(() => {
    window.open = url => (window.openedUrl = url);
  });
  await app.tap(button);
  await app.page.waitForFunction(() => window.openedUrl);
  const bytes = await app.page.evaluate(async () => [
    ...(await (await fetch(window.openedUrl)).bytes()),
  ]);
  return pdfText(bytes);
}

test('the office edits a task’s checklist', async ({ openApp, server }) => {
  const { admin } = await createChecklistJob(server);
  const app = await openJobScreen(await openApp(admin));
  await app.tapRow('Rough-in');
  await app.tap('Edit task');
  await app.fill({ Checklist: 'Isolate supply\nTest polarity\nLabel the board' });
  await app.shot('checklist-form');
  await app.tap('Save');
  await app.see('Checklist 0 of 3');
});

test('a tick and a signature made offline reach the server and the proof of work', async ({
  openApp,
  server,
}) => {
  const { admin, worker, job, task } = await createChecklistJob(server);
  await recordWork(worker, task, '08:00', '10:00', 'Pulled cable');
  const app = await openJobScreen(await openApp(worker));
  await app.setOffline(true);
  await app.tapRow('Rough-in');
  await app.tick('Isolate supply');
  await app.see('Checklist 1 of 2');
  await app.shot('checklist');
  await app.tap('Mark done');

  await app.tap('Get signature');
  await drawStroke(app, [
    [0.1, 0.1],
    [0.9, 0.9],
  ]);
  await app.tap('Clear');
  await app.tap('Save signature');
  await app.see('Sign in the box.');
  await drawStroke(app, [
    [0.15, 0.7],
    [0.3, 0.2],
    [0.35, 0.7],
    [0.5, 0.45],
    [0.8, 0.6],
  ]);
  await drawStroke(app, [
    [0.2, 0.5],
    [0.45, 0.45],
  ]);
  await app.shot('signature');
  await app.tap('Save signature');
  await expect(app.page.getByRole('img', { name: 'Signature of Casey Client' })).toBeVisible();
  await app.shot('signed-task');

  await app.setOffline(false);
  await expect
    .poll(() => admin.list(`/signatures?jobId=${job.id}`))
    .toMatchObject([{ name: 'Casey Client', strokes: expect.stringMatching(/^M[^M]+M[^M]+$/) }]);
  const text = await readOpenedPdf(app, 'Proof of work');
  expect(text).toMatch(/Pulled cable.*1 of 2 done.*Casey Client Signed/);
});

test('the office previews the proof of work and emails it with the invoice', async ({
  openApp,
  server,
}) => {
  const { admin, worker, client, job } = await createChecklistJob(server);
  await uploadContent(worker, await createPhoto(), {
    jobId: job.id,
    fromCamera: true,
    takenAt: onMonday('10:30'),
  });
  await createIssuedInvoice(admin, { jobId: job.id }, [{ sell: '200' }]);
  const app = await openApp(admin);
  await app.tab('More');
  await app.tapRow('Invoices');
  await app.text('INV-0001').click();
  await app.tap('Email invoice');
  await app.tick('Attach proof of work');
  const previewText = await readOpenedPdf(app, 'Preview proof of work');
  expect(previewText).toContain('Taken 2 Nov 2026, 10:30 am');
  await app.shot('send-invoice-with-proof');
  await app.tap('Send');
  const { attachments } = await server.mailbox.waitFor(client.email);
  expect(attachments.map(({ filename }) => filename)).toContain('Proof-of-work-J-0001.pdf');
});
