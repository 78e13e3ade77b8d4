import type { EditionPage } from '@jobwren/domain/purchasing/priceItems';
import type { Api } from './api';

export const fetchEditionPage = (
  api: Api,
  editionId: string,
  startIndex: number,
  signal?: AbortSignal,
) =>
  api.request<EditionPage>({
    path: `/price-editions/${editionId}`,
    query: { startIndex },
    timeoutSeconds: 120,
    signal,
  });
