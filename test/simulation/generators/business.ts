import { generateId } from './inputSource';

export const businessGenerators = {
  'PATCH /business': ({ pickFields, pickOne, nextLabel, nextTaxRate, nextDecimal }) =>
    pickFields({
      address: nextLabel(),
      taxRate: nextTaxRate(),
      defaultMargin: nextDecimal(60),
      timeInterval: pickOne([1, 6, 10, 15]),
    }),
  'PATCH /staff/:id': ({ pickFields, pickOne, staffIds, nextLabel, nextDecimal }) => ({
    id: pickOne(staffIds),
    ...pickFields({ name: nextLabel(), costRate: nextDecimal(60), chargeRate: nextDecimal(150) }),
  }),
  'POST /staff/invite': ({ nextLabel }) => ({ email: `${nextLabel()}@example.com` }),
  'POST /staff/:id/invite': generateId('users', user => !user.joinedAt),
  'DELETE /logos/:id': generateId('logos'),
  'POST /notices/:id/read': ({ pickId, random }) => ({
    id: pickId('notices', notice => !notice.readAt),
    includeEarlier: random.nextBoolean(0.3),
  }),
  'POST /mails/:id/dismiss': generateId('mails', mail => mail.status === 'failed'),
  'PATCH /files/:id': ({ pickId, nextLabel }) => ({
    id: pickId('files', file => file.version > 0),
    name: nextLabel(),
  }),
  'DELETE /files/:id': generateId('files', file => file.version > 0),
};
