import { z } from 'zod';
import { operationAt } from '@jobwren/domain/operations/catalogue';
import { allRoutes } from '../../../server/routes';
import { expectations } from '../expectations';
import { sendOverRest, sendOverSync } from './requests';

/** The server's route table. Its handlers are never called, so it needs no real services. */
export const routeTable = allRoutes({ db: {}, settings: {} });

/** The JSON schema of each field of a zod object. */
const listFields = schema =>
  (schema && z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).properties) ?? {};

/** A list route takes its items' fields as filters. */
function listFilters(output) {
  const { items, next } = listFields(output);
  return next ? items.items.properties : {};
}

/** Each route with its expectation. The roles that the route itself declares are left out. */
export const routeCases = routeTable
  .filter(({ route }) => route in expectations)
  .map(entry => ({
    ...expectations[entry.route],
    route: entry.route,
    fields: listFields(expectations[entry.route].formSchema ?? entry.input),
    filters: listFilters(entry.output),
    isRead: entry.route.startsWith('GET '),
    transport: 'REST',
    send: sendOverRest,
  }));

export const syncCases = routeCases
  .filter(({ route }) => operationAt(route))
  .map(routeCase => ({
    ...routeCase,
    fields: listFields(operationAt(routeCase.route).input),
    transport: 'sync',
    send: sendOverSync,
  }));

export const allCases = [...routeCases, ...syncCases];

/** The sample input of a route, for the fixture's user of `role`. */
export const buildSample = async ({ buildInput }, fixture, role = 'admin') =>
  buildInput({ ...fixture, ...fixture.ownRecords[role] });

export const findRouteCase = (route, cases = routeCases) =>
  cases.find(routeCase => routeCase.route === route);
