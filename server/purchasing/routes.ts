import { everyone } from '@jobwren/domain/access/roles';
import * as field from '@jobwren/domain/core/fields';
import { refuse } from '@jobwren/domain/core/refusal';
import { byId } from '@jobwren/domain/operations/operation';
import { buildOrderDocument } from '@jobwren/domain/purchasing/orderDocument';
import { route, type Route } from '../http/route';
import { createPrintableRoute } from '../pdf/routes';
import type { Services } from '../services';
import { readEditionPage } from './editionPages';
import { priceSearchInput, searchPriceItems } from './priceSearch';

export function createPurchasingRoutes(services: Services): Route[] {
  const { db } = services;
  return [
    route({
      route: 'GET /price-items',
      title: 'Search the price lists of all suppliers, by code or by words in any order',
      roles: everyone,
      input: priceSearchInput,
      handle: ({ actor, input }) => searchPriceItems(db, actor, input),
    }),
    route({
      route: 'GET /price-items/:id',
      title: 'One price item',
      roles: everyone,
      input: byId,
      async handle({ actor, input }) {
        const { items } = await searchPriceItems(db, actor, priceSearchInput.parse(input));
        return items[0] ?? refuse(404, 'purchasing.editionReplaced');
      },
    }),
    route({
      route: 'GET /price-editions/:id',
      title: 'One page of a price list edition, in the form that phones store',
      roles: everyone,
      input: byId.extend({ startIndex: field.whole(0, 100_000_000).default(0) }),
      handle: ({ actor, input }) => readEditionPage(db, actor, input.id, input.startIndex),
    }),
    createPrintableRoute(services, 'purchaseOrders', buildOrderDocument),
  ];
}
