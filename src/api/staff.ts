import type { Api } from './api';

export const postInvitation = (api: Api, invitation: object) =>
  api.request({ method: 'POST', path: '/staff/invite', body: invitation });

export const resendInvitation = (api: Api, userId: string, email: string) =>
  api.request({ method: 'POST', path: `/staff/${userId}/invite`, body: { email } });
