import { createAcceptanceRoutes } from './acceptance/routes';
import { createAccountingRoutes } from './accounting/routes';
import { authRoutes } from './auth/routes';
import { createFileRoutes } from './files/routes';
import { createBusinessRoutes } from './business/routes';
import { openApiRoute } from './http/openApi';
import { publicRoute, type Route } from './http/route';
import { createImportRoutes } from './imports/routes';
import { createInvoicePdfRoutes } from './invoices/routes';
import { createLocationRoutes } from './location/routes';
import { addStaffPositions } from './location/staffPositions';
import { createProofRoutes } from './proof/routes';
import { createPurchasingRoutes } from './purchasing/routes';
import { createQuoteRoutes } from './quotes/routes';
import { recordRoutes } from './records/routes';
import { createReportRoutes } from './reports/routes';
import { createSalesRoutes } from './sales/routes';
import { createSearchRoutes } from './search/routes';
import type { Services } from './services';
import { syncRoutes } from './sync/routes';
import { buildTimesheetRoutes } from './timesheets/routes';

/** The route table: everything that the server answers. */
export function allRoutes(services: Services): Route[] {
  const health = publicRoute({
    route: 'GET /health',
    title: 'Whether the server can reach its database',
    async handle() {
      await services.db.raw('select 1');
      return { status: 'ok' };
    },
  });
  const routes = [
    health,
    ...authRoutes(services),
    ...createBusinessRoutes(services),
    ...createSalesRoutes(services),
    ...createSearchRoutes(services.ledger),
    ...syncRoutes(services.ledger),
    ...createPurchasingRoutes(services),
    ...createImportRoutes(services),
    ...createFileRoutes(services),
    ...createQuoteRoutes(services),
    ...createAcceptanceRoutes(services),
    ...buildTimesheetRoutes(services),
    ...createInvoicePdfRoutes(services),
    ...createProofRoutes(services),
    ...createAccountingRoutes(services),
    ...createReportRoutes(services),
    ...createLocationRoutes(services),
    ...addStaffPositions(services.db, recordRoutes(services.ledger)),
  ];
  return [...routes, openApiRoute(routes)];
}
