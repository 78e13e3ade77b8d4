import type { Row } from '@jobwren/domain/records/collections';
import type { Person } from './caller';

export interface FileContent {
  name: string;
  mimeType: string;
  buffer: Uint8Array;
}

/** Uploads `content` through the HTTP API, for the demo business and for tests. */
export function uploadContent(person: Person, content: FileContent, fields: object) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, String(value)));
  const blob = new Blob([new Uint8Array(content.buffer)], { type: content.mimeType });
  form.append('file', blob, content.name);
  return person.post<Row<'files'>>('/files', form);
}
