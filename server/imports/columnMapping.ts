import { pickBy } from 'es-toolkit';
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

/** Returns `savedMapping` if the file has all its columns, or else each field's only candidate. */
export function suggestMapping(
  kind: ImportKind,
  headers: string[],
  savedMapping?: ColumnMapping,
): ColumnMapping {
  const isSavedUsable =
    savedMapping && Object.values(savedMapping).every(name => findHeader(headers, name));
  const mapping: ColumnMapping = {};
  for (const field of importFields[kind]) {
    const candidates = findCandidates(kind, field, headers);
    if (isSavedUsable) {
      mapping[field] = findHeader(headers, savedMapping[field] ?? '');
    } else if (candidates.length === 1) {
      mapping[field] = candidates[0];
    }
  }
  return pickBy(mapping, Boolean);
}

/** Applies `overrides` to `suggested`. An empty header in `overrides` unmaps its field. */
export function applyOverrides(
  kind: ImportKind,
  headers: string[],
  suggested: ColumnMapping,
  overrides: ColumnMapping = {},
): ColumnMapping {
  const mapping: ColumnMapping = {};
  for (const field of importFields[kind]) {
    const name = overrides[field] ?? suggested[field];
    if (name) {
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
