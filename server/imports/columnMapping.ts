import { refuseField } from '@jobwren/domain/core/refusal';
import {
  getFieldLabelKey,
  importFields,
  type ColumnMapping,
  type ImportField,
  type ImportKind,
} from '@jobwren/domain/imports/imports';
import { say } from '@jobwren/domain/text/say';
import { columnRules, normalizeHeader, type ColumnRules } from './columnRules';

/** The headers that match the highest-priority pattern of `field` that has any match. */
function findCandidates(kind: ImportKind, field: ImportField, headers: string[]): string[] {
  const rules: ColumnRules = columnRules[kind];
  const normalizedHeaders = headers.map(normalizeHeader);
  const pattern = rules[field]?.find(rule => normalizedHeaders.some(header => rule.test(header)));
  return pattern ? headers.filter(header => pattern.test(normalizeHeader(header))) : [];
}

export const countRecognizedFields = (kind: ImportKind, cells: string[]) =>
  importFields[kind].filter(field => findCandidates(kind, field, cells).length > 0).length;

const findHeader = (headers: string[], name: string) =>
  headers.find(header => header === name) ??
  headers.find(header => header.toLowerCase() === name.trim().toLowerCase());

/** Each field's choice in `savedMapping` if it still applies, or else its only candidate. */
export function suggestMapping(
  kind: ImportKind,
  headers: string[],
  savedMapping: ColumnMapping = {},
): ColumnMapping {
  const mapping: ColumnMapping = {};
  for (const field of importFields[kind]) {
    const savedName = savedMapping[field];
    const savedHeader = savedName && findHeader(headers, savedName);
    const candidates = findCandidates(kind, field, headers);
    mapping[field] = savedHeader ?? (candidates.length === 1 ? candidates[0] : undefined);
  }
  return mapping;
}

/** Applies `overrides` to `suggested`, and checks that each header exists. */
export function applyOverrides(
  kind: ImportKind,
  headers: string[],
  suggested: ColumnMapping,
  overrides: ColumnMapping = {},
): ColumnMapping {
  const mapping: ColumnMapping = {};
  for (const field of importFields[kind]) {
    const name = overrides[field] ?? suggested[field];
    if (name === '') {
      mapping[field] = '';
    } else if (name) {
      const header =
        findHeader(headers, name) ??
        refuseField(`columns.${field}`, 'imports.unknownColumn', { header: name });
      if (field === 'cost' && Object.values(mapping).includes(header)) {
        refuseField(`columns.${field}`, 'imports.columnReused', { header });
      }
      mapping[field] = header;
    }
  }
  return mapping;
}

/** Refuses with a question that names the candidate columns of `field`. */
export function refuseUnmappedField(
  kind: ImportKind,
  field: ImportField,
  headers: string[],
): never {
  const candidates = findCandidates(kind, field, headers);
  const isAmbiguous = candidates.length > 1;
  const quotedHeaders = (isAmbiguous ? candidates : headers).map(header => `“${header}”`);
  refuseField(
    `columns.${field}`,
    isAmbiguous ? 'imports.ambiguousColumn' : 'imports.missingColumn',
    {
      field: say(getFieldLabelKey(field)).toLowerCase(),
      headers: quotedHeaders.join(isAmbiguous ? say('imports.or') : ', '),
    },
  );
}
