import {
  collections,
  type Change,
  type Kind,
  type Ref,
  type Row,
} from '@jobwren/domain/records/collections';
import type { Api } from './api';

export const fetchFamily = (api: Api, { kind, id }: Ref) =>
  api.request<{ changes: Change[] }>({ path: `${collections[kind].path}/${id}/family` });

export function fetchRecordPage<K extends Kind>(
  api: Api,
  path: string,
  query: object,
  signal?: AbortSignal,
) {
  return api.request<{ items: Row<K>[]; next: string | null }>({ path, query, signal });
}
