// Stores the last result of each report, so that it opens offline.
import type { Role } from '@jobwren/domain/access/roles';
import type { ReportName } from '@jobwren/domain/reports/definitions';
import type { Report } from '@jobwren/domain/reports/report';
import type { Storage } from '../device/device';
import { keysUnder, readJson } from './storedJson';

const KEY_PREFIX = 'report/';

/** The key includes `role`, so that a user whose role changed does not see the earlier result. */
const getCacheKey = (role: Role, name: ReportName) => `${KEY_PREFIX}${role}/${name}`;

export const readCachedReport = (storage: Storage, role: Role, name: ReportName) =>
  readJson<Report>(storage, getCacheKey(role, name));

export const writeCachedReport = (storage: Storage, role: Role, name: ReportName, report: Report) =>
  storage.setItem(getCacheKey(role, name), JSON.stringify(report));

export async function eraseCachedReports(storage: Storage): Promise<void> {
  await storage.removeMany(await keysUnder(storage, KEY_PREFIX));
}
