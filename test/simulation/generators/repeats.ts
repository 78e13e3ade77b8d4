import { generateId } from './inputSource';

const isOpen = repeat => repeat.status !== 'stopped';

const generateSchedule = ({ random, nextInstant }) => ({
  interval: random.nextInteger(1, 3),
  unit: random.pickOne(['weeks', 'months']),
  nextDate: nextInstant(3, 25).slice(0, 10),
});

export const repeatGenerators = {
  'POST /repeat-jobs': source => ({
    sourceJobId: source.pickId('jobs', job => !job.repeatJobId),
    ...generateSchedule(source),
  }),
  'PATCH /repeat-jobs/:id': source => ({
    id: source.pickId('repeatJobs', isOpen),
    ...source.pickFields({ title: source.nextLabel(), ...generateSchedule(source) }),
  }),
  'POST /repeat-jobs/:id/pause': generateId('repeatJobs', isOpen),
  'POST /repeat-jobs/:id/resume': generateId('repeatJobs', repeat => repeat.status === 'paused'),
  'POST /repeat-jobs/:id/stop': generateId('repeatJobs'),
  'POST /repeat-jobs/:id/copy-job': ({ pickRow, pickId }) => {
    const { id, clientId } = pickRow('repeatJobs', isOpen);
    return { id, jobId: pickId('jobs', job => job.clientId === clientId) };
  },
};
