import { createDocument } from '../../support/files';
import { allowOffice, allowStaff, expectReads, withId } from './expectation';

const withClientList = () => ({ file: createDocument('clients.csv', 'text/csv', 'name\nNew') });

export const salesExpectations = {
  ...expectReads('/leads', allowOffice, 'lead'),
  ...expectReads('/reminders', allowOffice, 'reminder'),
  'POST /leads': allowOffice(() => ({ title: 'New' })),
  'PATCH /leads/:id': allowOffice(withId('lead', { stage: 'contacted' })),
  'POST /leads/:id/convert': allowOffice(withId('lead')),
  'DELETE /leads/:id': allowOffice(withId('lead')),

  ...expectReads('/accounts', allowOffice, 'account'),
  'GET /accounts/:id/timeline': allowOffice(withId('account')),
  'POST /accounts': allowOffice(() => ({ name: 'New' })),
  'PATCH /accounts/:id': allowOffice(withId('account', { name: 'Edited' })),
  'POST /accounts/:id/convert': allowOffice(withId('account')),
  'DELETE /accounts/:id': allowOffice(withId('account')),

  ...expectReads('/clients', allowStaff, 'client'),
  'GET /clients/:id/timeline': allowOffice(withId('client')),
  'POST /clients': allowOffice(() => ({ name: 'New' })),
  'PATCH /clients/:id': allowOffice(withId('client', { name: 'Edited' })),
  'DELETE /clients/:id': allowOffice(withId('joblessClient')),
  'POST /clients/import/upload': allowOffice(withClientList),
  'POST /clients/import': allowOffice(withClientList, { exclusiveFields: ['file', 'uploadId'] }),
  'GET /uploads/:id/progress': allowOffice(({ uploadId }) => ({ id: uploadId })),

  ...expectReads('/sites', allowStaff, 'site'),
  'POST /sites': allowOffice(({ client }) => ({ clientId: client.id, address: 'New' })),
  'PATCH /sites/:id': allowOffice(withId('site', { address: 'Edited' })),
  'DELETE /sites/:id': allowOffice(withId('joblessSite')),

  ...expectReads('/history', allowStaff, 'note'),
  'POST /history': allowStaff(({ job }) => ({ parentType: 'job', parentId: job.id, text: 'New' })),
  'DELETE /history/:id': allowStaff(withId('note')),
};
