// Generates input from a route's JSON schema: mostly extreme values that pass it, and so reach the
// handler, and some values of the wrong type.
import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { findReferencedId } from './referencedIds';

const DATES = ['1970-01-01', '2026-10-04', '2026-11-02', '2028-02-29', '2199-12-31'];
const TIMES = ['00:00:00Z', '00:00:00+23:59', '16:30:00.123456789Z', '23:59:59-23:59'];
const DECIMALS = ['0', '-0', '0.0001', '0.01', '1', '100', '-100', '1000000', '9999999'];
const AMOUNTS = ['999999999', '-999999999', '0.000001', '1e21', 'NaN', '1,5'];
const MARKUP = ['<b>x</b>', '=1+1', 'a\r\nb', '{{name}} $t(common.empty)', '%', '\'"\\ ? :id $1'];
const KEYWORDS = [
  '',
  'null',
  'true',
  '__proto__',
  'constructor',
  '../..',
  '\0',
  '\ud800',
  '李明😀',
];

const invalidValue = fc.oneof(
  fc.constantFrom(null, undefined, -1, 2 ** 53, 1e308, [], [[]], {}, { toString: 0 }, ...KEYWORDS),
  fc.jsonValue({ maxDepth: 2 }),
);

function buildString({ format, pattern, maxLength = 300 }, ids) {
  const date = fc.constantFrom(...DATES);
  const byFormat = {
    uuid: ids,
    date,
    'date-time': fc.tuple(date, fc.constantFrom(...TIMES)).map(parts => parts.join('T')),
  };
  if (format in byFormat) {
    return byFormat[format];
  }
  if (pattern) {
    const isDecimal = new RegExp(pattern).test('1.5');
    return isDecimal
      ? fc.constantFrom(...DECIMALS, ...AMOUNTS)
      : fc.stringMatching(new RegExp(pattern), { size: 'xsmall' });
  }
  return fc.oneof(
    fc.constantFrom(...MARKUP, ...KEYWORDS, 'new@example.com'),
    fc.constantFrom('W', '語').map(character => character.repeat(maxLength)),
    fc.string({ unit: 'binary' }),
  );
}

function buildValue(schema, ids) {
  const options = schema.anyOf ?? schema.oneOf;
  if (options) {
    return fc.oneof(...options.map(option => buildValue(option, ids)));
  }
  if (schema.enum || schema.const) {
    return fc.constantFrom(...(schema.enum ?? [schema.const]));
  }
  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum ?? -1e308, schema.maximum ?? 1e308, 1, 5e-324);
    case 'string':
      return buildString(schema, ids);
    case 'array':
      return fc.array(buildValue(schema.items, ids), { maxLength: 2 });
    case 'object':
      return fc.record(
        mapValues(schema.properties ?? {}, property => buildValue(property, ids)),
        { requiredKeys: schema.required ?? [] },
      );
    default:
      return invalidValue;
  }
}

/** Mostly ids of the kind that `sampleValue` or `fieldName` refers to, and otherwise of any kind. */
function buildIds(fixture, fieldName, sampleValue) {
  const [referencedId] = [sampleValue ?? findReferencedId(fixture, fieldName)].flat();
  const idsByKind = Object.values(fixture.rowsByKind).map(rows => rows.map(row => row.id));
  const anyId = fc.constantFrom(...idsByKind.flat());
  const sameKindIds = idsByKind.find(ids => ids.includes(referencedId)) ?? [referencedId];
  return referencedId
    ? fc.oneof({ arbitrary: fc.constantFrom(...sameKindIds), weight: 6 }, anyId)
    : anyId;
}

/** `file` cut short and continued with other bytes, sometimes under another name or type. */
function buildCorruptFile({ name, mimeType, buffer }) {
  const suffix = fc.oneof(fc.uint8Array(), fc.constantFrom(...MARKUP, ...KEYWORDS));
  return fc.record({
    name: fc.oneof(fc.constant(name), fc.constantFrom(...MARKUP, ...KEYWORDS)),
    mimeType: fc.constantFrom(mimeType, 'image/png', 'application/pdf', 'invalid'),
    buffer: fc
      .tuple(fc.nat(buffer.length), suffix)
      .map(([length, bytes]) => Buffer.concat([buffer.subarray(0, length), Buffer.from(bytes)])),
  });
}

/** `sample` with one to three of the route's fields replaced by generated values. */
export function buildInputArbitrary(routeCase, fixture, sample) {
  const fields = { ...routeCase.filters, ...routeCase.fields };
  const replacements = Object.entries({ ...fields, unknownField: {} }).map(([name, schema]) => {
    const schemaValue = buildValue(schema, buildIds(fixture, name, sample[name]));
    const value = fc.oneof({ arbitrary: schemaValue, weight: 6 }, invalidValue);
    return { arbitrary: fc.tuple(fc.constant(name), value), weight: name in fields ? 8 : 1 };
  });
  if (sample.file) {
    const arbitrary = fc.tuple(fc.constant('file'), buildCorruptFile(sample.file));
    replacements.push({ arbitrary, weight: 24 });
  }
  return fc
    .array(fc.oneof(...replacements), { minLength: 1, maxLength: 3 })
    .map(entries => ({ ...sample, ...Object.fromEntries(entries) }));
}
