import { generateId } from './inputSource';
import { isUnconverted } from './quotes';

const PARENT_TYPES = ['quote', 'quote', 'quote', 'job', 'job', 'invoice', 'kit'];

const isPlanned = line =>
  line.parentType === 'job' && line.kind !== 'labour' && (!line.used || line.plannedQty !== null);

function pickParent({ isField, pickOne, pickId }) {
  const parentType = isField ? 'job' : pickOne(PARENT_TYPES);
  const predicate = parentType === 'quote' ? isUnconverted : undefined;
  return { parentType, parentId: pickId(`${parentType}s`, predicate) };
}

const generatePrice = ({ pickFields, nextDecimal, nextTaxRate }) =>
  pickFields({
    cost: nextDecimal(200, 3),
    marginPct: nextDecimal(80),
    sell: nextDecimal(400, 4),
    taxRate: nextTaxRate(),
  });

export const lineGenerators = {
  'POST /line-items': source => ({
    ...pickParent(source),
    kind: source.pickOne([
      'material',
      'material',
      'material',
      source.isField ? 'sundry' : 'labour',
    ]),
    description: source.nextLabel(),
    qty: source.nextDecimal(20),
    supplierId: source.random.nextBoolean(0.8) ? source.pickId('suppliers') : null,
    ...(!source.isField && { cost: source.nextDecimal(200), ...generatePrice(source) }),
  }),
  'PATCH /line-items/:id': source => ({
    id: source.pickId('lineItems', line => !source.isField || line.addedBy === source.userId),
    ...source.pickFields({
      description: source.nextLabel(),
      qty: source.nextDecimal(20),
      ...(!source.isField && generatePrice(source)),
    }),
  }),
  'DELETE /line-items/:id': generateId('lineItems'),
  'POST /line-items/:id/use': ({ pickId, pickOne, nextDecimal }) => ({
    id: pickId('lineItems', isPlanned),
    qty: pickOne([undefined, nextDecimal(10)]),
  }),
  'POST /line-items/:id/unuse': generateId('lineItems', line => isPlanned(line) && line.used),
};
