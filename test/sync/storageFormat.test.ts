import { expect, test } from 'vitest';
import { STORAGE_FORMAT, UnsupportedStorageFormat } from '../../src/services/storageFormat';
import { signUp } from '../support/firm';
import { openPhone } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

test('a phone’s storage records its format version', async () => {
  const { storage } = await openPhone(server, await signUp(server));
  expect(JSON.parse(await storage.getItem('about'))).toMatchObject({ format: STORAGE_FORMAT });
});

test('storage written by a newer app is not opened', async () => {
  const phone = await openPhone(server, await signUp(server));
  await phone.storage.setItem('about', JSON.stringify({ format: STORAGE_FORMAT + 1 }));
  await expect(phone.reopen()).rejects.toThrow(UnsupportedStorageFormat);
});
