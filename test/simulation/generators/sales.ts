import { leadStages } from '@jobwren/domain/sales/records';
import { generateId } from './inputSource';

const generateContact = ({ nextLabel, nextEmail }) => ({
  name: nextLabel(),
  address: nextLabel(),
  email: nextEmail(),
});

const generateContactEdit = kind => source => ({
  id: source.pickId(kind),
  ...source.pickFields(generateContact(source)),
});

export const salesGenerators = {
  'POST /leads': ({ random, pickId, nextLabel, nextEmail, nextDecimal }) => ({
    title: nextLabel(),
    contactName: nextLabel(),
    address: nextLabel(),
    email: nextEmail(),
    manualValue: nextDecimal(5000),
    accountId: random.nextBoolean(0.3) ? pickId('accounts') : null,
  }),
  'PATCH /leads/:id': source => ({
    id: source.pickId('leads'),
    ...source.pickFields({
      title: source.nextLabel(),
      stage: source.pickOne(leadStages),
      manualValue: source.nextDecimal(5000),
      reminderAt: source.pickOne([null, source.nextInstant(-2, 0), source.nextInstant(3, 9)]),
      sharedWith: source.pickSubset(source.staffIds.slice(0, 2)),
    }),
  }),
  'POST /leads/:id/convert': ({ random, pickId }) => ({
    id: pickId('leads', lead => !lead.clientId),
    clientId: random.nextBoolean(0.3) ? pickId('clients') : undefined,
  }),
  'DELETE /leads/:id': generateId('leads'),

  'POST /accounts': generateContact,
  'PATCH /accounts/:id': generateContactEdit('accounts'),
  'POST /accounts/:id/convert': generateId('accounts', account => !account.clientId),
  'DELETE /accounts/:id': generateId('accounts'),

  'POST /clients': generateContact,
  'PATCH /clients/:id': generateContactEdit('clients'),
  'DELETE /clients/:id': generateId('clients'),

  'POST /sites': ({ pickId, nextLabel }) => ({ clientId: pickId('clients'), address: nextLabel() }),
  'PATCH /sites/:id': ({ random, pickId, nextLabel }) => ({
    id: pickId('sites'),
    accessNotes: nextLabel(),
    lat: random.nextInteger(-40, -30),
    lng: random.nextInteger(140, 150),
  }),
  'DELETE /sites/:id': generateId('sites'),

  'POST /history': ({ isField, pickOne, pickId, nextLabel }) => {
    const parentType = isField ? 'job' : pickOne(['lead', 'account', 'client', 'job']);
    return { parentType, parentId: pickId(`${parentType}s`), text: nextLabel() };
  },
  'DELETE /history/:id': generateId('history', entry => entry.kind === 'note'),
};
