import { Unreachable } from '../../src/api/api';
import { httpBackend } from '../../src/api/client';
import { openWorkspace } from '../../src/services/workspace';
import { createMemoryFileSystem } from './memoryFileSystem';

export class Killed extends Error {}
export class StorageFull extends Error {}

/**
 * The storage and keychain of one launch of the app. Each key is written separately, so a kill can
 * fall between any two. After a kill or the next launch, every write fails.
 */
function openStorage(phone, disk, secrets) {
  let isAlive = true;
  const write = change => {
    isAlive &&= phone.survivesWrite();
    if (!isAlive) {
      throw new Killed('killed');
    }
    if (!phone.hasFreeSpace()) {
      throw new StorageFull('storage full');
    }
    change();
  };
  return {
    isAlive: () => isAlive,
    kill: () => (isAlive = false),
    getItem: async key => disk.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, disk.get(key) ?? null])),
    getAllKeys: async () => [...disk.keys()],
    setItem: async (key, value) => write(() => disk.set(key, value)),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => write(() => disk.set(key, value))),
    removeMany: async keys => keys.forEach(key => write(() => disk.delete(key))),
    keychain: {
      read: async () => secrets.tokens,
      write: async tokens => write(() => (secrets.tokens = tokens)),
    },
  };
}

/** The app's real client, queue and sync code without screens, on a disk and a network that can fail. */
export async function openPhone(server, person, storedEntries = {}) {
  const disk = new Map(Object.entries(storedEntries));
  const fileSystem = createMemoryFileSystem();
  const { accessToken, refreshToken } = person;
  const secrets = { tokens: JSON.stringify({ accessToken, refreshToken }) };

  const phone = {
    clockError: 0,
    survivesWrite: () => true,
    hasFreeSpace: () => true,
    /** Returns 'request' or 'reply' to lose one. */
    loses: _call => undefined,
    async reopen() {
      phone.storage?.kill();
      const storage = openStorage(phone, disk, secrets);
      const api = withLosses(httpBackend(server.url, storage.keychain).api);
      const now = () => Date.now() + phone.clockError;
      Object.assign(phone, await openWorkspace(storage, fileSystem, api, person, now));
      return Object.assign(phone, { perform: phone.replica.perform, view: phone.replica.view });
    },
    async sync() {
      while (phone.exchange.unsent.length > 0) {
        await phone.exchange.push();
      }
      while (await phone.exchange.pull()) {}
    },
  };

  const withLosses = api => ({
    ...api,
    async request(call) {
      const lost = phone.loses(call);
      const reply = lost === 'request' || (await api.request(call));
      return lost ? Promise.reject(new Unreachable(`lost ${lost}`)) : reply;
    },
  });

  await phone.reopen();
  await phone.sync();
  return phone;
}
