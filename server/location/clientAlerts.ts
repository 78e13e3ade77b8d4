import type { Actor } from '@jobwren/domain/access/roles';
import { listArrivalTasks, type WorkerPosition } from '@jobwren/domain/location/clientAlerts';
import { isRecent } from '@jobwren/domain/location/positions';
import { queueMail } from '@jobwren/domain/messages/mail';
import type { Row } from '@jobwren/domain/records/collections';
import { dayOf } from '@jobwren/domain/time/zone';
import type { SqlSource } from '../db/sqlSource';
import { needed } from '../mail/letter';
import type { Services } from '../services';

interface Alert {
  jobId: string;
  clientEmail: string;
  day: string;
  tasks: Row<'tasks'>[];
}

/** Rounded down, so that the latitude filter never excludes a job that is within its radius. */
const METRES_PER_LATITUDE_DEGREE = 110_000;

/** Narrows the worker's jobs by latitude alone. `listArrivalTasks` measures the exact distance. */
function listNearbyJobs(records: SqlSource, business: Row<'business'>, position: WorkerPosition) {
  return records.selectWhere('jobs', {
    sql: 'is_open and ? = any(crew_ids) and abs(lat - ?) * ? <= coalesce(alert_radius, ?)',
    bindings: [
      position.userId,
      position.lat,
      METRES_PER_LATITUDE_DEGREE,
      business.clientAlertRadius,
    ],
  });
}

/** Queues one email for those of the alert's tasks that have had none on its day. */
async function queueAlertOnce({ db, ledger }: Services, actor: Actor, alert: Alert): Promise<void> {
  const businessDay = { business_id: actor.businessId, day: alert.day };
  const taskIds = alert.tasks.map(task => task.id);
  const earlierClaims = await db('client_alerts').where(businessDay).whereIn('task_id', taskIds);
  // A worker on site reports every minute. Those positions must not take the business's write lock.
  if (earlierClaims.length === taskIds.length) {
    return;
  }

  await ledger.write(actor, async (ctx, trx) => {
    const claims = await trx('client_alerts')
      .insert(taskIds.map(taskId => ({ ...businessDay, task_id: taskId })))
      .onConflict()
      .ignore()
      .returning('task_id');
    const claimedTasks = alert.tasks.filter(task =>
      claims.some(claim => claim.task_id === task.id),
    );
    if (claimedTasks.length > 0) {
      await queueMail(ctx, {
        kind: 'clientAlert',
        parentKind: 'jobs',
        parentId: alert.jobId,
        to: alert.clientEmail,
        message: claimedTasks.map(task => `• ${task.name}`).join('\n'),
      });
    }
  });
}

/** Queues one email for each job that `position` has reached, covering the actor's tasks there. */
export async function queueClientAlerts(
  services: Services,
  actor: Actor,
  position: WorkerPosition,
): Promise<void> {
  if (!isRecent(position.at, Date.now())) {
    return;
  }
  const records = services.ledger.recordsOf(actor);
  const business = await needed(records, 'business', actor.businessId);
  const day = dayOf(position.at, business.timeZone);
  for (const job of await listNearbyJobs(records, business, position)) {
    const tasks = await listArrivalTasks(records, business, job, position);
    const client = tasks.length > 0 ? await records.get('clients', job.clientId) : undefined;
    if (client?.email) {
      await queueAlertOnce(services, actor, {
        jobId: job.id,
        clientEmail: client.email,
        day,
        tasks,
      });
    }
  }
}
