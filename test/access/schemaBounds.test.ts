import { omitBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { routeCases } from './support/routeTable';

const BOUNDING_KEYWORDS = ['maxLength', 'maxItems', 'pattern', 'format', 'enum', 'const'];

function listUnboundedPaths(schema, path) {
  const { type, items, anyOf, oneOf, properties = {} } = schema;
  const isUnbounded =
    ['string', 'array'].includes(type) && !BOUNDING_KEYWORDS.some(keyword => keyword in schema);
  return [
    ...(isUnbounded ? [path] : []),
    ...[items ?? anyOf ?? oneOf ?? []].flat().flatMap(child => listUnboundedPaths(child, path)),
    ...Object.entries(properties).flatMap(([name, child]) =>
      listUnboundedPaths(child, `${path} ${name}`),
    ),
  ];
}

// Node limits the path and query of a request to 16 KB.
test('every text and list in a request body has a maximum length or a fixed format', () => {
  const unboundedPaths = routeCases
    .filter(({ isRead }) => !isRead)
    .flatMap(({ route, fields }) => {
      const properties = omitBy(fields, (_schema, name) => route.includes(`:${name}`));
      return listUnboundedPaths({ properties }, route);
    });
  expect(unboundedPaths).toEqual([]);
});
