import { generateId } from './inputSource';

export const proofGenerators = {
  'POST /tasks/:id/tick': ({ random, pickRow }) => {
    const { id, checklist } = pickRow('tasks', task => task.jobId && task.checklist);
    return { id, item: random.pickOne(checklist.split('\n')), done: random.nextBoolean(0.7) };
  },
  'POST /signatures': ({ pickId, nextLabel }) => ({
    jobId: pickId('jobs'),
    name: nextLabel(),
    strokes: 'M10 10L200 120L400 40',
  }),
  'DELETE /signatures/:id': generateId('signatures'),
};
