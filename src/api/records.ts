import { collections, type Change, type Ref } from '@jobwren/domain/records/collections';
import type { Api } from './api';

export const fetchFamily = (api: Api, { kind, id }: Ref) =>
  api.request<{ changes: Change[] }>({ path: `${collections[kind].path}/${id}/family` });
