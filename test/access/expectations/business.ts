import { randomUUID } from 'node:crypto';
import { newEmail, onMonday, PASSWORD } from '../../support/firm';
import { PHOTO } from '../support/fixtureValues';
import {
  allowAdmin,
  allowOffice,
  allowPublic,
  allowStaff,
  expectReads,
  withId,
} from './expectation';

const withSearchText = ({ marker }) => ({ q: marker });
const withRefreshToken = ({ user }) => ({ refreshToken: user.refreshToken });

export const businessExpectations = {
  'GET /health': allowPublic(),
  'GET /openapi.json': allowPublic(),
  'POST /auth/signup': allowPublic(() => ({
    name: 'New',
    email: newEmail(),
    password: PASSWORD,
    business: { name: 'New' },
  })),
  'POST /auth/login': allowPublic(({ user }) => ({ email: user.user.email, password: PASSWORD })),
  'POST /auth/redeem': allowPublic(({ invitedUser, invitationCode }) => ({
    email: invitedUser.email,
    code: invitationCode,
    password: PASSWORD,
  })),
  'POST /auth/forgot': allowPublic(({ user }) => ({ email: user.user.email })),
  'POST /auth/refresh': allowPublic(withRefreshToken),
  'POST /auth/logout': allowPublic(withRefreshToken),

  'POST /sync': allowStaff(
    () => ({ deviceId: randomUUID(), sentAt: onMonday('08:00'), writes: [] }),
    { foreignIdStatus: 'ok' },
  ),
  'POST /sync/lost': allowStaff(() => ({ ids: [randomUUID()] }), { foreignIdStatus: 'ok' }),
  'GET /changes': allowStaff(() => ({ wait: 0 })),

  'GET /search/clients': allowStaff(withSearchText),
  'GET /search/jobs': allowStaff(withSearchText),
  'GET /search/leads': allowOffice(withSearchText),
  'GET /search/quotes': allowOffice(withSearchText),
  'GET /search/invoices': allowOffice(withSearchText),

  'GET /business': allowStaff(),
  'PATCH /business': allowAdmin(() => ({ name: 'Edited' })),
  'POST /business/delete': allowAdmin(() => ({ password: PASSWORD })),
  'GET /exports/business.zip': allowAdmin(),

  ...expectReads('/logos', allowOffice, 'logo'),
  'POST /logos': allowAdmin(() => ({ file: PHOTO })),
  'DELETE /logos/:id': allowAdmin(withId('logo')),

  ...expectReads('/staff', allowStaff, 'colleague'),
  'POST /staff/invite': allowAdmin(() => ({ email: newEmail() })),
  'POST /staff/:id/invite': allowAdmin(withId('invitedUser')),
  'PATCH /staff/:id': allowAdmin(withId('colleague', { role: 'office' })),

  ...expectReads('/notices', allowStaff, 'notice'),
  'POST /notices/:id/read': allowStaff(withId('notice')),

  ...expectReads('/mails', allowOffice, 'failedMail'),
  'POST /mails/:id/dismiss': allowOffice(withId('failedMail')),
};
