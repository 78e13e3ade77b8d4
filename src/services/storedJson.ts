import { compact } from 'es-toolkit';
import type { Storage } from '../device/device';

export async function readJson<T>(storage: Storage, key: string): Promise<T | undefined> {
  const text = await storage.getItem(key);
  return text ? JSON.parse(text) : undefined;
}

export const keysUnder = async (storage: Storage, prefix: string) =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

export async function readAllJson<T>(storage: Storage, prefix: string): Promise<T[]> {
  const stored = await storage.getMany(await keysUnder(storage, prefix));
  return compact(Object.values(stored)).map(text => JSON.parse(text));
}
