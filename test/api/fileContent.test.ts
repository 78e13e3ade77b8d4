import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { basename, join } from 'node:path';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { MAX_FILE_BYTES } from '@jobwren/domain/files/limits';
import {
  createStagingDirectory,
  readPhoto,
  removeAbandonedUploads,
} from '../../server/files/storage';
import { createDocument, createPhoto, downloadContent, uploadContent } from '../support/files';
import { openJob, refusalOf, signUp } from '../support/firm';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
let admin, job;

beforeAll(async () => {
  admin = await signUp(server);
  ({ job } = await openJob(admin));
});

const uploadToJob = (content, fields) =>
  uploadContent(admin, content, { jobId: job.id, ...fields });
const getDiskPath = path => join(server.services.settings.FILES_DIR, path);
const createBinary = size => ({ ...createDocument(), buffer: Buffer.alloc(size) });
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script>1</script></svg>';

describe('upload', () => {
  test('returns the record with its tag', async () => {
    const tag = { lat: -33.8688, lng: 151.2093, takenAt: '2026-11-02T01:00:00.000Z' };
    expect(await uploadToJob(await createPhoto(), tag)).toMatchObject({
      ...tag,
      mime: 'image/jpeg',
      uploaderId: admin.id,
      uploadState: 'done',
    });
  });

  test('treats empty coordinates as no tag', async () => {
    const file = await uploadToJob(createDocument(), { lat: '', lng: '' });
    expect(file).toMatchObject({ lat: null, lng: null });
  });

  test('names the field of an invalid coordinate', async () => {
    const problem = await refusalOf(uploadToJob(createDocument(), { lat: 'north', lng: 151 }));
    expect(problem.errors).toMatchObject([{ field: 'lat' }]);
  });

  test('keeps a name in any script', async () => {
    const name = 'Ngā Kōwhai Tủ điện 李明.pdf';
    expect((await uploadToJob(createDocument(name))).name).toBe(name);
  });

  test('stores concurrent attempts with one id once', async () => {
    const [id, content] = [randomUUID(), createDocument('concurrent.pdf')];
    await Promise.all([1, 2, 3].map(() => uploadToJob(content, { id })));
    expect(await admin.list('/files?name=concurrent.pdf')).toHaveLength(1);
    expect(await downloadContent(admin, `/files/${id}`)).toEqual(content.buffer);
  });

  test('accepts a file of exactly the size limit', async () => {
    expect((await uploadToJob(createBinary(MAX_FILE_BYTES))).size).toBe(MAX_FILE_BYTES);
  });

  test.each([1, 5_000_000])('refuses a file %i bytes over the limit', async excess => {
    expect(await refusalOf(uploadToJob(createBinary(MAX_FILE_BYTES + excess)))).toMatchObject({
      status: 413,
      detail: 'Files can be up to 50 MB.',
    });
  });

  test('refuses a photo over the pixel limit', async () => {
    const photo = await createPhoto();
    const frameHeader = photo.buffer.lastIndexOf(Buffer.from([0xff, 0xc0]));
    photo.buffer.writeUInt16BE(20_000, frameHeader + 5);
    photo.buffer.writeUInt16BE(20_000, frameHeader + 7);
    expect((await refusalOf(uploadToJob(photo))).code).toBe('files.tooManyPixels');
  });

  test.each([
    ['an empty file', createBinary(0), 'files.empty'],
    ['text declared as JPEG', createDocument('a.jpg', 'image/jpeg'), 'files.unreadablePhoto'],
    ['SVG declared as PNG', createDocument('a.png', 'image/png', SVG), 'files.unreadablePhoto'],
  ])('refuses %s, and leaves nothing on disk', async (_title, content, expectedCode) => {
    expect((await refusalOf(uploadToJob(content))).code).toBe(expectedCode);
    expect(await readdir(getDiskPath('staging'))).toEqual([]);
  });

  test('leaves nothing on disk when the connection drops', async () => {
    const request = httpRequest(`${server.url}/files`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${admin.accessToken}`,
        'content-type': 'multipart/form-data; boundary=part',
      },
    });
    request.write(
      '--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nhalf',
    );
    await expect.poll(() => readdir(getDiskPath('staging'))).toHaveLength(1);
    await once(request.destroy(), 'error');
    await expect.poll(() => readdir(getDiskPath('staging'))).toEqual([]);
  });

  test('refuses a request with no file', async () => {
    expect((await refusalOf(admin.post('/files', { jobId: job.id }))).code).toBe('files.missing');
  });

  test('takes the type of a photo from its content', async () => {
    const file = await uploadToJob({ ...(await createPhoto()), mimeType: 'image/png' });
    expect(file.mime).toBe('image/jpeg');
  });
});

describe('download', () => {
  test('returns the uploaded bytes', async () => {
    const photo = await createPhoto();
    const file = await uploadToJob(photo);
    expect(await downloadContent(admin, `/files/${file.id}`)).toEqual(photo.buffer);
  });

  test('the thumbnail of a JPEG with EXIF orientation 6 is upright', async () => {
    const file = await uploadToJob(await createPhoto({ orientation: 6 }));
    const thumbnail = await downloadContent(admin, `/files/${file.id}/thumbnail`);
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 360, height: 480 });
  });

  test('a photo read for an email has no EXIF metadata', async () => {
    const file = await uploadToJob(await createPhoto({ orientation: 6 }));
    const photo = await readPhoto(server.services.settings, file);
    expect((await sharp(photo).metadata()).exif).toBeUndefined();
  });

  test.each(['text/html', 'image/svg+xml', 'application/xhtml+xml', 'text/javascript'])(
    'never serves %s as a page',
    async mime => {
      const file = await uploadToJob(createDocument('page.html', mime, SVG));
      const { headers } = await admin.send('GET', `/files/${file.id}`);
      expect(Object.fromEntries(headers)).toMatchObject({
        'content-type': 'application/octet-stream',
        'content-disposition': expect.stringMatching(/^attachment/),
        'content-security-policy': "default-src 'none'; sandbox",
        'x-content-type-options': 'nosniff',
      });
    },
  );

  test('a name with a path and a line break is plain text in the header', async () => {
    const file = await uploadToJob(createDocument(), { name: '../a b\r\nc.pdf' });
    const { headers } = await admin.send('GET', `/files/${file.id}`);
    expect(headers.get('content-disposition')).toBe('attachment; filename="-a b--c.pdf"');
  });

  test('reports content that is missing from disk', async () => {
    const file = await uploadToJob(createDocument());
    await rm(getDiskPath(file.path), { recursive: true });
    expect((await refusalOf(admin.get(`/files/${file.id}`))).code).toBe('files.contentMissing');
  });
});

describe('deletion', () => {
  test('removes the content from disk', async () => {
    const file = await uploadToJob(await createPhoto());
    expect(existsSync(getDiskPath(file.path))).toBe(true);
    await admin.delete(`/files/${file.id}`);
    await expect.poll(() => existsSync(getDiskPath(file.path))).toBe(false);
  });

  test('of a lead removes the content of its files', async () => {
    const lead = await admin.post('/leads', { title: 'Solar' });
    const file = await uploadContent(admin, createDocument(), { leadId: lead.id });
    await admin.delete(`/leads/${lead.id}`);
    await expect.poll(() => existsSync(getDiskPath(file.path))).toBe(false);
  });

  test('is not undone by a repeated upload', async () => {
    const { id } = await uploadToJob(createDocument());
    await admin.delete(`/files/${id}`);
    expect((await refusalOf(uploadToJob(createDocument(), { id }))).status).toBe(410);
  });
});

test('only expired staging directories are removed', async ({ onTestFinished }) => {
  const active = await createStagingDirectory(server.services.settings);
  onTestFinished(() => rm(active, { recursive: true }));
  await mkdir(getDiskPath('staging/1000-expired'));
  await removeAbandonedUploads(server.services);
  expect(await readdir(getDiskPath('staging'))).toEqual([basename(active)]);
});
