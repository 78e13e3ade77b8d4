import { hire, openJob, signUp } from './firm';

export const SITE = { lat: -33.8972, lng: 151.1794 };

const METRES_PER_DEGREE = 111_320;

export const getPointNorthOfSite = metres => ({
  lat: SITE.lat + metres / METRES_PER_DEGREE,
  lng: SITE.lng,
});

/** A business with one job pinned at `SITE`, whose only task is assigned to a field worker. */
export async function createPinnedJob(server, clientDetails = {}) {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  const { client, job, task } = await openJob(admin, [worker.id], clientDetails);
  await admin.patch(`/jobs/${job.id}`, SITE);
  return { admin, worker, client, job, task };
}

/** An alert is queued before `POST /positions` responds, so this needs no wait. */
export const listClientAlerts = admin => admin.list('/mails?kind=clientAlert');
