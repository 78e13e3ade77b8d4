// Oversized requests to a server process with a capped heap. Uploads are not on the heap, so the
// last test checks the process's peak memory too.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { crc32, gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createDocument, uploadContent } from '../support/files';
import { openJob, refusalOf, signUp } from '../support/firm';
import { attachFile, createQuote, uploadLogo } from '../support/quotes';
import { createServerResources } from '../support/realServer';
import { buildServer, spawnServer } from '../support/serverProcess';

const MEGABYTE = 1024 * 1024;
const HEAP_MEGABYTES = 192;
const MAX_PEAK_MEGABYTES = 512;
const REQUESTS_PER_MINUTE = 100;
const PRINT_PEAK_MEMORY =
  "process.on('exit',()=>console.log('maxRSS',process.resourceUsage().maxRSS))";
const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=part';

let directory, server, serverProcess, admin, job;

beforeAll(async () => {
  const resources = await createServerResources();
  directory = await buildServer();
  serverProcess = spawnServer(directory, { ...resources.environment, REQUESTS_PER_MINUTE }, [
    `--max-old-space-size=${HEAP_MEGABYTES}`,
    `--import=data:text/javascript,${PRINT_PEAK_MEMORY}`,
  ]);
  server = { ...resources, url: await serverProcess.waitForUrl() };
  admin = await signUp(server);
  ({ job } = await openJob(admin));
});

afterAll(async () => {
  await serverProcess.kill('SIGTERM');
  await Promise.all([server.release(), rm(directory, { recursive: true })]);
});

const buildHeaders = contentType => ({
  authorization: `Bearer ${admin.accessToken}`,
  'content-type': contentType,
});

async function postRawBody(path, headers, body) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers,
    body,
    duplex: 'half',
  });
  return response.json();
}

/** Returns the status of a request whose body is never sent. */
async function postHeadersOnly(path, headers) {
  const request = createRequest(server.url + path, { method: 'POST', headers });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  response.destroy();
  return response.statusCode;
}

/** A body without a Content-Length: `prefix`, then `megabytes` of spaces. */
async function* generateChunks(prefix, megabytes) {
  const chunk = Buffer.alloc(MEGABYTE, ' ');
  yield Buffer.from(prefix);
  yield* Array(megabytes).fill(chunk);
}

function buildBatch(writeCount, fields) {
  const sentAt = new Date().toISOString();
  const write = { route: 'POST /accounts', input: { name: 'New' }, updatedAt: sentAt, ...fields };
  const writes = Array.from({ length: writeCount }, () => ({ id: randomUUID(), ...write }));
  return { deviceId: randomUUID(), sentAt, writes };
}

/** A small PNG whose header declares `dimension` by `dimension` pixels. */
async function createOversizedPng(dimension) {
  const create = { width: 1, height: 1, channels: 3, background: 'white' };
  const buffer = await sharp({ create }).png().toBuffer();
  const [chunkOffset, widthOffset, heightOffset, checksumOffset] = [12, 16, 20, 29];
  buffer.writeUInt32BE(dimension, widthOffset);
  buffer.writeUInt32BE(dimension, heightOffset);
  buffer.writeUInt32BE(crc32(buffer.subarray(chunkOffset, checksumOffset)), checksumOffset);
  return { name: 'photo.png', mimeType: 'image/png', buffer };
}

describe('a body', () => {
  test.each([
    ['/leads', 2, JSON_TYPE],
    ['/auth/login', 2, JSON_TYPE],
    ['/logos', 15, MULTIPART_TYPE],
    ['/files', 50, MULTIPART_TYPE],
    ['/clients/import', 150, MULTIPART_TYPE],
  ])('for %s of over %i MB is refused before it is sent', async (path, limit, contentType) => {
    const headers = { ...buildHeaders(contentType), 'content-length': (limit + 1) * MEGABYTE };
    expect(await postHeadersOnly(path, headers)).toBe(413);
  });

  test('from a signed-out caller is refused before it is sent', async () => {
    const headers = { 'content-type': JSON_TYPE, 'content-length': MEGABYTE };
    expect(await postHeadersOnly('/sync', headers)).toBe(401);
  });

  test.each([
    ['/leads', JSON_TYPE, '{'],
    [
      '/files',
      MULTIPART_TYPE,
      '--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
    ],
  ])(
    'for %s that streams more than the memory cap is refused',
    async (path, contentType, prefix) => {
      const body = generateChunks(prefix, MAX_PEAK_MEGABYTES);
      expect(await postRawBody(path, buildHeaders(contentType), body)).toMatchObject({
        status: 413,
      });
    },
  );

  test('that decompresses to 100 MB is refused', async () => {
    const headers = { ...buildHeaders(JSON_TYPE), 'content-encoding': 'gzip' };
    const body = gzipSync(Buffer.alloc(100 * MEGABYTE, ' '));
    expect(await postRawBody('/leads', headers, body)).toMatchObject({ status: 413 });
  });

  test.each([
    ['600,000 invalid writes', JSON.stringify({ writes: Array(600_000).fill({}) })],
    ['900,000 invalid ids', JSON.stringify(buildBatch(100, { after: Array(9000).fill(0) }))],
    ['500,000 nested lists', '['.repeat(500_000) + ']'.repeat(500_000)],
  ])('of %s is refused before validation', async (_description, body) => {
    expect(await postRawBody('/sync', buildHeaders(JSON_TYPE), body)).toMatchObject({
      code: 'common.bodyTooComplex',
    });
  });

  test('with the most invalid values that reach validation gets 20 errors', async () => {
    const batch = buildBatch(10, { after: Array(9990).fill(0) });
    expect((await refusalOf(admin.post('/sync', batch))).errors).toHaveLength(20);
  });

  test('that is not JSON is refused', async () => {
    expect(await postRawBody('/leads', buildHeaders(JSON_TYPE), '{"title":')).toMatchObject({
      status: 400,
    });
  });
});

test('a batch of 1,000 writes is applied', async () => {
  const { outcomes } = await admin.post('/sync', buildBatch(1000));
  expect(outcomes.filter(outcome => outcome.status === 'applied')).toHaveLength(1000);
});

test('a batch of 1,001 writes is refused', async () => {
  expect(await refusalOf(admin.post('/sync', buildBatch(1001)))).toMatchObject({
    errors: [{ field: 'writes', detail: 'Use at most 1000 items.' }],
  });
});

describe.each([
  ['title', 200],
  ['description', 20_000],
])('a job’s %s', (field, limit) => {
  const saveText = length => admin.patch(`/jobs/${job.id}`, { [field]: 'x'.repeat(length) });

  test(`holds ${limit} characters`, async () => {
    expect((await saveText(limit))[field]).toHaveLength(limit);
  });

  test('refuses one character more', async () => {
    expect(await refusalOf(saveText(limit + 1))).toMatchObject({
      errors: [{ field, detail: `Use at most ${limit} characters.` }],
    });
  });
});

test.each([
  ['photo', content => uploadContent(admin, content, { jobId: job.id })],
  ['logo', content => uploadLogo(admin, content)],
])('a %s of 121 megapixels is refused from its header', async (_name, uploadImage) => {
  expect(await refusalOf(uploadImage(await createOversizedPng(11_000)))).toMatchObject({
    code: 'files.tooManyPixels',
  });
});

test('a quote with over 50 MB of attached PDFs is not printed', async () => {
  const quote = await createQuote(admin);
  const content = createDocument('plan.pdf', 'application/pdf', Buffer.alloc(26 * MEGABYTE));
  await Promise.all([attachFile(admin, quote, content), attachFile(admin, quote, content)]);
  expect(await refusalOf(admin.get(`/quotes/${quote.id}/pdf`))).toMatchObject({
    code: 'quotes.pdfsTooLarge',
  });
});

test('the rate limit stops one user and not the others', async () => {
  const busyUser = await signUp(server);
  await Promise.all(Array.from({ length: REQUESTS_PER_MINUTE }, () => busyUser.get('/business')));
  expect(await refusalOf(busyUser.get('/business'))).toMatchObject({ status: 429 });
  expect(await admin.get('/business')).toMatchObject({ id: admin.business.id });
});

test(`the process stayed under ${MAX_PEAK_MEGABYTES} MB throughout`, async () => {
  expect(await serverProcess.kill('SIGTERM')).toBe(0);
  const [, peakKilobytes] = serverProcess.getOutput().match(/maxRSS (\d+)/);
  expect(peakKilobytes / 1024).toBeLessThan(MAX_PEAK_MEGABYTES);
});
