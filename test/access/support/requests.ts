import { randomUUID } from 'node:crypto';
import { omit } from 'es-toolkit';
import { pdfText } from '../../support/pdf';
import { readZipEntries } from '../../support/zip';

const formatValue = value => (typeof value === 'string' ? value : JSON.stringify(value));

const listPairs = fields =>
  Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map(item => [name, formatValue(item)]));

function buildMultipartBody({ file, ...fields }) {
  const form = new FormData();
  listPairs(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([file.buffer], { type: file.mimeType }), file.name);
  return form;
}

/** A `file` makes the body multipart, and a `form` is sent as an HTML form. */
function buildBody(fields) {
  if (fields.form) {
    return new URLSearchParams(listPairs(fields.form));
  }
  return fields.file ? buildMultipartBody(fields) : fields;
}

/** The text that a person could read in the body, whatever its format. */
async function readBodyText(response) {
  const contentType = response.headers.get('content-type') ?? '';
  const bytes = Buffer.from(await response.arrayBuffer());
  if (contentType.includes('pdf')) {
    return pdfText(bytes);
  }
  if (contentType.includes('zip')) {
    return Object.entries(await readZipEntries(bytes)).join('\n');
  }
  return contentType.startsWith('image/') ? '' : bytes.toString();
}

/** Sends `input` in the path and the query or body of `route`. */
export async function sendOverRest(user, route, input) {
  const [method, pattern] = route.split(' ');
  const parameterNames = [...pattern.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const path = pattern.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(String(formatValue(input[name])).toWellFormed()),
  );
  const fields = omit(input, parameterNames);
  const response = await (method === 'GET'
    ? user.send(method, `${path}?${new URLSearchParams(listPairs(fields))}`)
    : user.send(method, path, buildBody(fields)));
  return { status: response.ok ? 'ok' : response.status, text: await readBodyText(response) };
}

/** Sends `input` as a phone's queued write. `status` is that of the write's outcome. */
export async function sendOverSync(user, route, input) {
  const now = new Date().toISOString();
  const writes = [{ id: randomUUID(), route, input, updatedAt: now }];
  const batch = { deviceId: randomUUID(), sentAt: now, writes };
  const response = await sendOverRest(user, 'POST /sync', batch);
  if (response.status !== 'ok') {
    return response;
  }
  const [outcome] = JSON.parse(response.text).outcomes;
  return { ...response, status: outcome.status === 'applied' ? 'ok' : outcome.problem.status };
}
