import { Unreachable } from '../../src/api/api';
import { httpBackend } from '../../src/api/client';
import { openWorkspace } from '../../src/services/workspace';
import { createMemoryFileSystem } from './memoryFileSystem';

export class Killed extends Error {}

/** One run of the app over a disk. Each key is written by itself, so a kill can fall between any two. */
function storageOn(disk, survivesWrite) {
  let alive = true;
  const write = change => {
    alive &&= survivesWrite();
    if (!alive) {
      throw new Killed('killed');
    }
    change();
  };
  return {
    isAlive: () => alive,
    getItem: async key => disk.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, disk.get(key) ?? null])),
    getAllKeys: async () => [...disk.keys()],
    setItem: async (key, value) => write(() => disk.set(key, value)),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => write(() => disk.set(key, value))),
    removeMany: async keys => keys.forEach(key => write(() => disk.delete(key))),
  };
}

/** The app's real client, queue and sync code without screens, on a disk and a network that can fail. */
export async function openPhone(server, person) {
  const disk = new Map();
  const fileSystem = createMemoryFileSystem();
  let secret = JSON.stringify({
    accessToken: person.accessToken,
    refreshToken: person.refreshToken,
  });
  const { api } = httpBackend(server.url, {
    read: async () => secret,
    write: async next => (secret = next),
  });

  const phone = {
    clockError: 0,
    survivesWrite: () => true,
    /** Gives 'request' or 'reply' to lose one. */
    loses: _call => undefined,
    async reopen() {
      const storage = storageOn(disk, () => phone.survivesWrite());
      Object.assign(
        phone,
        await openWorkspace(
          storage,
          fileSystem,
          { ...api, request },
          person,
          () => Date.now() + phone.clockError,
        ),
      );
      return Object.assign(phone, { perform: phone.replica.perform, view: phone.replica.view });
    },
    async sync() {
      while (phone.exchange.unsent.length > 0) {
        await phone.exchange.push();
      }
      while (await phone.exchange.pull()) {}
    },
  };

  async function request(call) {
    const lost = phone.loses(call);
    const answer = lost === 'request' || (await api.request(call));
    return lost ? Promise.reject(new Unreachable(`lost ${lost}`)) : answer;
  }

  await phone.reopen();
  await phone.sync();
  return phone;
}
