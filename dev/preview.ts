import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import express from 'express';
import type { startServer } from '../server/start';

const inBrowserFolder = (path: string) =>
  fileURLToPath(new URL(`browser/${path}`, import.meta.url));

/** Builds the app for the browser. With `watch`, it builds again whenever a file changes. */
export async function buildPreview(watch = false): Promise<void> {
  const { build } = await import('vite');
  const built = await build({
    configFile: inBrowserFolder('vite.config.ts'),
    build: { watch: watch ? {} : null },
  });
  if ('on' in built) {
    await new Promise<void>(resolve =>
      built.on('event', ({ code }) => (code === 'END' ? resolve() : undefined)),
    );
  }
}

/** Serves the built app, with the API and the browser's printer on the same origin. */
export async function startPreview(server: Awaited<ReturnType<typeof startServer>>, port: number) {
  const app = express();
  app.use('/api', server.app);
  app.post('/print', express.text({ limit: '50mb' }), async (request, response) => {
    response.type('pdf').send(await server.services.printer.print(request.body));
  });
  app.use(express.static(inBrowserFolder('dist')));
  const http = app.listen(port, '127.0.0.1');
  await once(http, 'listening');
  return {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    stop: () => http.close().closeAllConnections(),
  };
}
