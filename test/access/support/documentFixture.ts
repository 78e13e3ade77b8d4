import { createQuoteLink, loadOffer } from '../../../server/acceptance/links';
import { recordMailResult } from '../../../server/mail/recordResult';
import { createDraft } from '../../support/invoices';
import { addMaterial } from '../../support/purchasing';
import { uploadLogo } from '../../support/quotes';
import { PHOTO } from './fixtureValues';

export async function createDocuments({ admin, job, supplier, marker, officeText }, server) {
  const material = { description: marker, supplierId: supplier.id, cost: '12.34' };
  const orderedLine = await addMaterial(admin, job, material);
  await admin.post(`/jobs/${job.id}/order`, { lineIds: [orderedLine.id], notes: officeText });
  const [failedOrder] = await admin.list('/purchase-orders');
  const [failedMail] = await admin.list(`/mails?parentId=${failedOrder.id}`);
  await recordMailResult(server.services, admin.user, failedMail.id, officeText);

  const createInvoice = lineIds =>
    createDraft(admin, { jobId: job.id, lineIds }, [{ description: officeText, sell: '200' }]);
  const draftInvoice = await createInvoice([]);
  const invoice = await createInvoice([orderedLine.id]);
  await admin.post(`/invoices/${invoice.id}/hand-over`);
  const [invoiceCopy] = await admin.list('/invoice-copies');
  const paidInvoice = await admin.post(`/invoices/${(await createInvoice([])).id}/pay`);
  const [payment] = await admin.list(`/payments?invoiceId=${paidInvoice.id}`);
  const writeOff = await admin.post('/write-offs', { jobId: job.id });
  const logo = await uploadLogo(admin, PHOTO);
  return { failedOrder, failedMail, draftInvoice, invoice, invoiceCopy, payment, writeOff, logo };
}

export async function createKitAndVariation({ admin, job, task, plannedLine, marker, officeText }) {
  const kitItems = { lineIds: [plannedLine.id], taskIds: [task.id] };
  const kit = await admin.post('/kits', { name: officeText, ...kitItems });
  const [kitTask] = await admin.list('/kit-tasks');
  const variation = await admin.post('/variations', { jobId: job.id, title: marker });
  await admin.post(`/quotes/${variation.id}/add-kit`, { kitId: kit.id });
  return { kit, kitTask, variation };
}

export async function createLinkToken({ admin, variation }, { services }) {
  await admin.post(`/quotes/${variation.id}/hand-over`);
  const offer = await loadOffer(services.ledger.recordsOf(admin.user), variation.id);
  return { linkToken: (await createQuoteLink(services, offer)).split('/').at(-1) };
}
