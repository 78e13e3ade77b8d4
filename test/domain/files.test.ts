import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { chooseFileLocation } from '@jobwren/domain/files/fileLocation';
import { getDownloadName, joinFileName, normalizeMime } from '@jobwren/domain/files/fileTypes';
import { RecordStore } from '../../src/services/recordStore';

test.each([
  ['Photo, Fri 8 Jan, 3:15 pm', 'image/jpeg', 'Photo, Fri 8 Jan, 3-15 pm.jpg'],
  ['board.JPEG', 'image/jpeg', 'board.jpg'],
  ['Plan rev 2.1', 'application/octet-stream', 'Plan rev 2.1'],
  ['李明.pdf', 'application/pdf', '李明.pdf'],
  ['..', 'text/plain', 'file'],
])('the download name of "%s" (%s) is "%s"', (name, mime, expected) => {
  expect(getDownloadName({ name, mime })).toBe(expected);
});

test('a download name is one path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 255, size: 'max' }), name => {
      const downloadName = getDownloadName({ name: `${name}/.pdf`, mime: 'application/pdf' });
      expect(downloadName).not.toMatch(/[/\\\r\n]/);
      expect(Buffer.byteLength(downloadName)).toBeLessThanOrEqual(255);
    }),
  );
});

test.each([
  ['Site plan', 'Site plan.pdf'],
  ['Site plan.PDF ', 'Site plan.PDF'],
  [' ', ''],
])('renaming plan.pdf to "%s" gives "%s"', (baseName, expected) => {
  expect(joinFileName({ name: 'plan.pdf', mime: 'application/pdf' }, baseName)).toBe(expected);
});

test.each([
  ['image/jpg', 'image/jpeg'],
  ['Text/CSV; charset=utf-8', 'text/csv'],
  ['not a type', 'application/octet-stream'],
])('the MIME type "%s" is stored as %s', (mime, expected) => {
  expect(normalizeMime(mime)).toBe(expected);
});

describe('chooseFileLocation', () => {
  const SITE = { lat: -33.8972, lng: 151.1794 };
  const NEAR_SITE = { lat: -33.8975, lng: 151.1799 };
  const FAR_FROM_SITE = { lat: -33.7, lng: 151.1 };

  function chooseLocation(jobPin, fromCamera, position) {
    const records = new RecordStore();
    records.apply([{ kind: 'jobs', id: 'job', row: { id: 'job', ...jobPin } }]);
    return chooseFileLocation(records, { jobId: 'job', fromCamera }, position);
  }

  test('tags a camera photo wherever it is taken', async () => {
    expect(await chooseLocation(SITE, true, FAR_FROM_SITE)).toEqual(FAR_FROM_SITE);
  });

  test('tags a document that is added on site', async () => {
    expect(await chooseLocation(SITE, false, NEAR_SITE)).toEqual(NEAR_SITE);
  });

  test('does not tag a document that is added away from the site', async () => {
    expect(await chooseLocation(SITE, false, FAR_FROM_SITE)).toBeNull();
  });

  test('tags a document of a job without a pin', async () => {
    expect(await chooseLocation({}, false, FAR_FROM_SITE)).toEqual(FAR_FROM_SITE);
  });
});
