import { generateId } from './inputSource';
import { isUnconverted } from './quotes';

const generateKitAddition =
  (kind, predicate) =>
  ({ pickId, nextDecimal }) => ({
    id: pickId(kind, predicate),
    kitId: pickId('kits'),
    qty: nextDecimal(4, 1),
  });

export const kitGenerators = {
  'POST /kits': ({ pickId, nextLabel }) => ({
    name: nextLabel(),
    lineIds: [pickId('lineItems', line => line.parentType !== 'invoice')],
    taskIds: [pickId('tasks')],
  }),
  'PATCH /kits/:id': ({ pickId, nextLabel }) => ({ id: pickId('kits'), name: nextLabel() }),
  'DELETE /kits/:id': generateId('kits'),
  'POST /kit-tasks': ({ pickId, nextLabel }) => ({ kitId: pickId('kits'), name: nextLabel() }),
  'PATCH /kit-tasks/:id': ({ pickId, pickFields, nextLabel, nextDecimal }) => ({
    id: pickId('kitTasks'),
    ...pickFields({ name: nextLabel(), estHours: nextDecimal(8, 1) }),
  }),
  'DELETE /kit-tasks/:id': generateId('kitTasks'),
  'POST /quotes/:id/add-kit': generateKitAddition('quotes', isUnconverted),
  'POST /jobs/:id/add-kit': generateKitAddition('jobs'),
};
