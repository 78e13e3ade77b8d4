import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { PdfPrinter } from '../../server/pdf/printer';
import { findChromium } from '../../server/settings';
import { pdfText } from '../support/pdf';

// Templates escape users' text. These tests give the printer raw HTML, as if one had failed to.
const printer = new PdfPrinter(process.env.CHROMIUM_PATH ?? findChromium());
afterAll(() => printer.close());

const printText = async html => pdfText(await printer.print(`<p>Original</p>${html}`));

async function startListener() {
  const httpServer = createServer((_request, response) => response.end('Fetched'));
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());
  const listener = { url: `http://127.0.0.1:${httpServer.address().port}`, connectionCount: 0 };
  httpServer.on('connection', () => listener.connectionCount++);
  return listener;
}

test('the printer runs no script', async () => {
  const script = "top.document.body.textContent = 'Executed'";
  const text = await printText(`
    <script>${script}</script>
    <img src="data:," onerror="${script}">
    <svg onload="${script}"></svg>
    <iframe srcdoc="<script>${script}</script>"></iframe>`);
  expect(text).toContain('Original');
  expect(text).not.toContain('Executed');
});

test.each([
  [
    'images',
    url => `<img src="${url}/a"><svg><image href="${url}/b"/></svg><video src="${url}/c">`,
  ],
  ['frames', url => `<iframe src="${url}/a"></iframe><object data="${url}/b"></object>`],
  ['hints', url => `<link rel="preconnect" href="${url}"><link rel="prefetch" href="${url}/a">`],
  [
    'styles',
    url => `<link rel="stylesheet" href="${url}/a"><style>
      @import '${url}/b';
      @font-face { font-family: Remote; src: url(${url}/c) }
      p { font-family: Remote; background: url(${url}/d) }</style>`,
  ],
])('the printer opens no connection for %s', async (_name, buildHtml) => {
  const listener = await startListener();
  await printText(buildHtml(listener.url));
  // The test's own request shows that the listener was reachable, and counts connections.
  await fetch(listener.url);
  expect(listener.connectionCount).toBe(1);
});

test('the printer reads no local file', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'jobwren-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const fileUrl = pathToFileURL(join(directory, 'local.html'));
  await writeFile(fileUrl, 'LocalContent');
  const text = await printText(`<iframe src="${fileUrl}"></iframe><embed src="${fileUrl}">`);
  expect(text).not.toContain('LocalContent');
});
