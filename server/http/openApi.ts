import { omit, once } from 'es-toolkit';
import { z } from 'zod';
import { methodAndPath, publicRoute, type Route } from './route';

const jsonSchema = (schema: z.ZodType, io: 'input' | 'output') =>
  omit(z.toJSONSchema(schema, { io, unrepresentable: 'any' }), [
    '$schema',
  ]) as z.core.JSONSchema.BaseSchema;

function describe(entry: Route) {
  const { method, path } = methodAndPath(entry);
  const { properties = {}, required = [] } = entry.input ? jsonSchema(entry.input, 'input') : {};
  const inPath = (path.match(/:\w+/g) ?? []).map(name => name.slice(1));
  const rest = omit(properties, inPath);
  const body = {
    type: 'object',
    properties: rest,
    required: required.filter(name => name in rest),
  };
  const inQuery = method === 'get' ? Object.entries(rest) : [];
  return {
    summary: entry.title,
    description: entry.roles && `Roles: ${entry.roles.join(', ')}`,
    security: entry.roles ? [{ bearer: [] }] : [],
    parameters: [
      ...inPath.map(name => ({ name, in: 'path', required: true, schema: { type: 'string' } })),
      ...inQuery.map(([name, schema]) => ({
        name,
        in: 'query',
        required: required.includes(name),
        schema,
      })),
    ],
    requestBody: ['post', 'patch'].includes(method)
      ? { content: { 'application/json': { schema: body } } }
      : undefined,
    responses: {
      [entry.status ?? 200]: {
        description: 'Success',
        content: entry.output && {
          'application/json': { schema: jsonSchema(entry.output, 'output') },
        },
      },
      default: { description: 'An RFC 9457 problem', content: { 'application/problem+json': {} } },
    },
  };
}

export function openApiRoute(routes: Route[]): Route {
  const handle = once(async () => {
    const paths: Record<string, object> = {};
    for (const entry of routes) {
      const { method, path } = methodAndPath(entry);
      const template = path.replace(/:(\w+)/g, '{$1}');
      paths[template] = { ...paths[template], [method]: describe(entry) };
    }
    return {
      openapi: '3.1.0',
      info: { title: 'Jobwren', version: '1' },
      paths,
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    };
  });
  return publicRoute({ route: 'GET /openapi.json', title: 'This API, described', handle });
}
