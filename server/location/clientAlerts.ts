import { uniqBy } from 'es-toolkit';
import type { Knex } from 'knex';
import type { Actor } from '@jobwren/domain/access/roles';
import { isWithinRadius, isWorkableOn } from '@jobwren/domain/location/clientAlerts';
import { findCoordinates, type OptionalCoordinates } from '@jobwren/domain/location/coordinates';
import { isRecent, type PositionInput } from '@jobwren/domain/location/positions';
import { queueMail } from '@jobwren/domain/messages/mail';
import type { Row } from '@jobwren/domain/records/collections';
import { dayOf } from '@jobwren/domain/time/zone';
import type { Services } from '../services';

interface AlertCandidate extends Pick<Row<'tasks'>, 'id' | 'name' | 'start' | 'end'> {
  jobId: string;
  clientEmail: string;
  jobPin: OptionalCoordinates;
  taskPin: OptionalCoordinates;
  radiusMetres: number;
  timeZone: string;
  lastAlertDay: string | null;
}

/** The actor's unfinished tasks on jobs that are under way and whose client has an email address. */
async function listAlertCandidates(db: Knex, actor: Actor): Promise<AlertCandidate[]> {
  const { rows } = await db.raw(
    `select task.id, task.name, task.start, task."end", job.id as "jobId",
       client.email as "clientEmail", business.time_zone as "timeZone",
       json_build_object('lat', job.lat, 'lng', job.lng) as "jobPin",
       json_build_object('lat', task.lat, 'lng', task.lng) as "taskPin",
       coalesce(job.alert_radius, business.client_alert_radius) as "radiusMetres",
       (select max(day) from client_alerts
        where business_id = :businessId and task_id = task.id) as "lastAlertDay"
     from tasks task
     join business on business.business_id = :businessId
     join jobs job on job.business_id = :businessId and job.id = task.job_id
     join clients client on client.business_id = :businessId and client.id = job.client_id
     where task.business_id = :businessId and task.assignee_ids @> :userIds
       and task.status <> 'done' and job.status in ('scheduled', 'active') and client.email <> ''
     order by task.position`,
    { businessId: actor.businessId, userIds: [actor.id] },
  );
  return rows;
}

/** Returns those of `tasks` that had no alert yet on their day. No concurrent call gets the same task. */
async function claimAlerts<Task extends { id: string; day: string }>(
  trx: Knex,
  businessId: string,
  tasks: Task[],
): Promise<Task[]> {
  const claims = await trx('client_alerts')
    .insert(tasks.map(({ id, day }) => ({ business_id: businessId, task_id: id, day })))
    .onConflict()
    .ignore()
    .returning('task_id');
  return tasks.filter(task => claims.some(claim => claim.task_id === task.id));
}

/** Queues one email for each job that `position` has reached, covering the actor's tasks there. */
export async function queueClientAlerts(
  { db, ledger }: Services,
  actor: Actor,
  position: PositionInput & { at: string },
): Promise<void> {
  if (!isRecent(position.at, Date.now())) {
    return;
  }
  const dueTasks = (await listAlertCandidates(db, actor))
    .map(task => ({ ...task, day: dayOf(position.at, task.timeZone) }))
    .filter(task => task.lastAlertDay !== task.day && isWorkableOn(task, task.day, task.timeZone))
    .filter(task => {
      const center = findCoordinates(task.jobPin, task.taskPin);
      return center && isWithinRadius(position, center, task.radiusMetres);
    });
  // Nearly every position ends here, without taking the business's write lock.
  if (dueTasks.length === 0) {
    return;
  }

  await ledger.write(actor, async (ctx, trx) => {
    const claimedTasks = await claimAlerts(trx, actor.businessId, dueTasks);
    for (const { jobId, clientEmail } of uniqBy(claimedTasks, task => task.jobId)) {
      const taskNames = claimedTasks.filter(task => task.jobId === jobId).map(task => task.name);
      await queueMail(ctx, {
        kind: 'clientAlert',
        parentKind: 'jobs',
        parentId: jobId,
        to: clientEmail,
        message: taskNames.map(name => `• ${name}`).join('\n'),
      });
    }
  });
}
