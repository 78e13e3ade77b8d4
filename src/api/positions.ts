import type { PositionInput, TeamPosition } from '@jobwren/domain/location/positions';
import type { Api } from './api';

const path = '/positions';

export const postPosition = (api: Api, position: PositionInput) =>
  api.request({ method: 'POST', path, body: position });

export const deleteOwnPosition = (api: Api) => api.request({ method: 'DELETE', path });

export const fetchTeamPositions = async (api: Api, signal?: AbortSignal) =>
  (await api.request<{ items: TeamPosition[] }>({ path, signal })).items;
