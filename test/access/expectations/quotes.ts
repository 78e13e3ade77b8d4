import { z } from 'zod';
import { answerInput } from '@jobwren/domain/acceptance/fields';
import { allowOffice, allowPublic, expectReads, withId } from './expectation';

const withToken = ({ linkToken }) => ({ token: linkToken });
const withKit = recordName => fixture => ({ id: fixture[recordName].id, kitId: fixture.kit.id });

export const quoteExpectations = {
  ...expectReads('/quotes', allowOffice, 'quote'),
  'GET /quotes/:id/pdf': allowOffice(withId('quote')),
  'POST /quotes': allowOffice(({ client }) => ({ clientId: client.id })),
  'PATCH /quotes/:id': allowOffice(withId('quote', { title: 'Edited' })),
  'DELETE /quotes/:id': allowOffice(withId('quote')),
  'POST /quotes/:id/duplicate': allowOffice(withId('quote')),
  'POST /quotes/:id/margin': allowOffice(withId('quote', { marginPct: '30' })),
  'POST /quotes/:id/move-line': allowOffice(({ quote, quoteLine }) => ({
    id: quote.id,
    lineId: quoteLine.id,
    index: 1,
  })),
  'POST /quotes/:id/send': allowOffice(withId('quote')),
  'POST /quotes/:id/hand-over': allowOffice(withId('quote')),
  'POST /quotes/:id/accept': allowOffice(withId('variation')),
  'POST /quotes/:id/decline': allowOffice(withId('quote')),
  'POST /quotes/:id/convert': allowOffice(withId('acceptedQuote')),
  'POST /variations': allowOffice(({ job }) => ({ jobId: job.id, title: 'New' })),

  'GET /q/:token': allowPublic(withToken),
  'GET /q/:token/pdf': allowPublic(withToken),
  'POST /q/:token': allowPublic(
    fixture => ({ ...withToken(fixture), form: { status: 'accepted', name: 'New' } }),
    { formSchema: z.object({ token: z.string(), form: answerInput }) },
  ),

  ...expectReads('/kits', allowOffice, 'kit'),
  'POST /kits': allowOffice(() => ({ name: 'New' })),
  'PATCH /kits/:id': allowOffice(withId('kit', { name: 'Edited' })),
  'DELETE /kits/:id': allowOffice(withId('kit')),
  'POST /quotes/:id/add-kit': allowOffice(withKit('quote')),
  'POST /jobs/:id/add-kit': allowOffice(withKit('job')),

  ...expectReads('/kit-tasks', allowOffice, 'kitTask'),
  'POST /kit-tasks': allowOffice(({ kit }) => ({ kitId: kit.id, name: 'New' })),
  'PATCH /kit-tasks/:id': allowOffice(withId('kitTask', { name: 'Edited' })),
  'DELETE /kit-tasks/:id': allowOffice(withId('kitTask')),
};
