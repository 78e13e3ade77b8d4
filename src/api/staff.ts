import type { Api } from './api';

export const postInvitation = (api: Api, invitation: object) =>
  api.request({ method: 'POST', path: '/staff/invite', body: invitation });
