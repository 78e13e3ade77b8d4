import { searchKinds } from '@jobwren/domain/search/terms';
import type { Route } from '../http/route';
import { createListRoute } from '../records/routes';
import type { Ledger } from '../sync/ledger';

export const createSearchRoutes = (ledger: Ledger): Route[] =>
  searchKinds.map(kind => createListRoute(ledger, kind, `/search/${kind}`));
