import compression from 'compression';
import express, { type Request, type Response } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Actor } from '@jobwren/domain/access/roles';
import { parse } from '@jobwren/domain/core/parse';
import { refuse } from '@jobwren/domain/core/refusal';
import { readJsonBody } from './jsonBody';
import { answerProblems } from './problems';
import { methodAndPath, type Route } from './route';

export type Authenticate = (accessToken: string) => Promise<Actor | undefined>;

async function readCall(entry: Route, request: Request, response: Response) {
  const fields = request.method === 'GET' ? request.query : await readJsonBody(request, response);
  const input = entry.input && parse(entry.input, { ...fields, ...request.params });
  return { input, request, response };
}

export function createApp(routes: Route[], authenticate: Authenticate, log: Logger) {
  async function call(entry: Route, request: Request, response: Response) {
    if (!entry.roles) {
      return entry.handle(await readCall(entry, request, response));
    }
    const token = request.get('authorization')?.replace(/^Bearer /i, '') ?? '';
    const actor = (await authenticate(token)) ?? refuse(401, 'auth.signIn');
    if (!entry.roles.includes(actor.role)) {
      refuse(403, 'common.forbidden');
    }
    // The body is read only now, so that a refused caller costs no parsing.
    return entry.handle({ ...(await readCall(entry, request, response)), actor });
  }

  const app = express();
  app.set('etag', false);
  app.use(helmet(), compression({ level: 1 }));
  for (const entry of routes) {
    const { method, path } = methodAndPath(entry);
    app[method](path, async (request, response) => {
      response.status(entry.status ?? 200).set('Cache-Control', 'no-store');
      const answer = await call(entry, request, response);
      if (answer !== undefined) {
        response.json(answer);
      }
    });
  }
  app.use(() => refuse(404, 'common.unknownRoute'));
  app.use(answerProblems(log));
  return app;
}
