import compression from 'compression';
import express, { type Request, type Response } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Actor } from '@jobwren/domain/access/roles';
import { parse } from '@jobwren/domain/core/parse';
import { refuse } from '@jobwren/domain/core/refusal';
import { answerProblems } from './problems';
import { methodAndPath, type Route } from './route';

export type Authenticate = (accessToken: string) => Promise<Actor | undefined>;

export function createApp(routes: Route[], authenticate: Authenticate, log: Logger) {
  async function call(entry: Route, request: Request, response: Response) {
    const given = {
      ...(request.method === 'GET' ? request.query : request.body),
      ...request.params,
    };
    const checked = () => ({ input: entry.input && parse(entry.input, given), request, response });
    if (!entry.roles) {
      return entry.handle(checked());
    }
    const token = request.get('authorization')?.replace(/^Bearer /i, '') ?? '';
    const actor = (await authenticate(token)) ?? refuse(401, 'auth.signIn');
    if (!entry.roles.includes(actor.role)) {
      refuse(403, 'common.forbidden');
    }
    return entry.handle({ ...checked(), actor });
  }

  const app = express();
  app.set('etag', false);
  app.use(helmet(), compression({ level: 1 }), express.json({ limit: '2mb' }));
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
