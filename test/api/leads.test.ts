import { describe, expect, test } from 'vitest';
import { hire, openJob, refusalOf, signUp } from '../support/firm';
import { createNote, createQuote } from '../support/sales';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

describe('lead value', () => {
  test.each([
    ['0', '500', '300'],
    ['15', '434.78', '260.87'],
  ])(
    'check 3: at %s%% tax, quotes of 500 and a declined 300 give 500',
    async (taxRate, kept, declined) => {
      const admin = await signUp(server, { taxRate });
      const { id: leadId } = await admin.post('/leads', { title: 'Shed power' });
      await createQuote(admin, { leadId }, kept);
      const quote = await createQuote(admin, { leadId }, declined);
      await admin.post(`/quotes/${quote.id}/decline`);
      expect((await admin.get(`/leads/${leadId}`)).value).toBe('500.00');
    },
  );

  test('is the manual value when every quote is declined', async () => {
    const admin = await signUp(server);
    const { id: leadId } = await admin.post('/leads', { title: 'Shed', manualValue: '$1,200' });
    const quote = await createQuote(admin, { leadId });
    await admin.post(`/quotes/${quote.id}/decline`);
    expect((await admin.get(`/leads/${leadId}`)).value).toBe('1200.00');
  });
});

describe('sharing', () => {
  test('notifies a user once when they are added', async () => {
    const admin = await signUp(server);
    const colleague = await hire(server, admin, 'office');
    const lead = await admin.post('/leads', { title: 'Shed power', sharedWith: [colleague.id] });
    await admin.patch(`/leads/${lead.id}`, { sharedWith: [colleague.id], stage: 'contacted' });
    expect(await colleague.list('/notices')).toMatchObject([
      { title: 'Olive Owner shared a lead with you', body: 'Shed power', parentId: lead.id },
    ]);
  });

  test.each(['ownerId', 'sharedWith'])('refuses a field user as %s', async field => {
    const admin = await signUp(server);
    const worker = await hire(server, admin);
    const lead = { title: 'Shed power', [field]: field === 'ownerId' ? worker.id : [worker.id] };
    expect(await refusalOf(admin.post('/leads', lead))).toMatchObject({
      status: 422,
      errors: [{ field }],
    });
  });
});

describe('inbox', () => {
  async function createNotices(titles) {
    const admin = await signUp(server);
    const recipient = await hire(server, admin, 'office');
    for (const [index, title] of titles.entries()) {
      const updatedAt = `2026-03-0${index + 1}T00:00:00Z`;
      await admin.post('/leads', { title, sharedWith: [recipient.id], updatedAt });
    }
    return { admin, recipient, notices: await recipient.list('/notices') };
  }

  test('marking all as read leaves a newer notice unread', async () => {
    const { recipient, notices } = await createNotices(['First', 'Second', 'Third']);
    await recipient.post(`/notices/${notices[1].id}/read`, { includeEarlier: true });
    expect(await recipient.list('/notices?readAt=null')).toMatchObject([{ body: 'Third' }]);
  });

  test('another user’s notice cannot be marked as read', async () => {
    const { admin, notices } = await createNotices(['First']);
    expect((await refusalOf(admin.post(`/notices/${notices[0].id}/read`))).status).toBe(404);
  });

  test('a user moved to the field loses their lead notices', async () => {
    const { admin, recipient } = await createNotices(['First']);
    await admin.patch(`/staff/${recipient.id}`, { role: 'field' });
    expect(await recipient.list('/notices')).toEqual([]);
  });
});

describe('notes', () => {
  test('a field user can add a note to their own job', async () => {
    const admin = await signUp(server);
    const worker = await hire(server, admin);
    const { job } = await openJob(admin, [worker.id]);
    expect(await createNote(worker, 'job', job, 'Gate code')).toMatchObject({ userId: worker.id });
  });

  test('an office user cannot delete a colleague’s note', async () => {
    const admin = await signUp(server);
    const colleague = await hire(server, admin, 'office');
    const note = await createNote(
      admin,
      'lead',
      await admin.post('/leads', { title: 'A' }),
      'Mine',
    );
    expect((await refusalOf(colleague.delete(`/history/${note.id}`))).status).toBe(403);
  });

  test('a stage change cannot be deleted', async () => {
    const admin = await signUp(server);
    const lead = await admin.post('/leads', { title: 'Shed power' });
    await admin.patch(`/leads/${lead.id}`, { stage: 'lost' });
    const [entry] = await admin.list(`/history?parentId=${lead.id}`);
    expect((await refusalOf(admin.delete(`/history/${entry.id}`))).status).toBe(403);
  });
});

describe('a field user', () => {
  async function createSalesRecords() {
    const admin = await signUp(server);
    const worker = await hire(server, admin);
    const { client } = await openJob(admin, [worker.id]);
    const account = await admin.post('/accounts', { name: 'Confidential account' });
    const lead = await admin.post('/leads', { title: 'Confidential lead', clientId: client.id });
    await createNote(admin, 'lead', lead, 'Confidential lead note');
    await createNote(admin, 'client', client, 'Confidential client note');
    return { worker, client, account, lead };
  }

  test('reads no sales record by any route', async () => {
    const { worker, client, account, lead } = await createSalesRecords();
    for (const path of [
      '/changes',
      '/leads',
      `/leads/${lead.id}`,
      `/leads/${lead.id}/family`,
      '/accounts',
      `/accounts/${account.id}/timeline`,
      `/clients/${client.id}/family`,
      `/clients/${client.id}/timeline`,
      '/history',
    ]) {
      const response = await worker.send('GET', path);
      expect(await response.text(), path).not.toContain('Confidential');
    }
  });

  test('writes no sales record', async () => {
    const { worker, client, account, lead } = await createSalesRecords();
    const problems = await Promise.all(
      [
        worker.post('/leads', { title: 'Mine' }),
        worker.delete(`/leads/${lead.id}`),
        worker.post(`/accounts/${account.id}/convert`),
        worker.patch(`/clients/${client.id}`, { name: 'Renamed' }),
        worker.post('/sites', { clientId: client.id, address: '1 Side Street' }),
        createNote(worker, 'client', client, 'Note'),
      ].map(refusalOf),
    );
    expect(problems.map(problem => problem.status)).toEqual([403, 403, 403, 403, 403, 403]);
  });
});
