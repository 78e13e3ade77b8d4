import { html, type Markup } from '../documents/html';
import { splitFileName } from '../files/fileTypes';
import { findCoordinates } from '../location/coordinates';
import type { Row } from '../records/collections';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { getChecklistItems } from './checklist';
import type { ProofContent, ProofPhoto } from './content';
import { SIGNATURE_STROKE_WIDTH, SIGNATURE_VIEW_BOX } from './records';
import type { Visit } from './visits';

const getUserName = (content: ProofContent, userId: string) => content.userNames.get(userId) ?? '';

function formatInstant(content: ProofContent, instant: string): string {
  const { date, time } = formatsFor(content.parties.from);
  return `${date(instant)}, ${time(instant)}`;
}

function formatVisitEnd(content: ProofContent, { start, end }: Visit): string {
  if (!end) {
    return say('proof.document.stillOnSite');
  }
  const { date, time } = formatsFor(content.parties.from);
  return date(end) === date(start) ? time(end) : formatInstant(content, end);
}

export function renderVisits(content: ProofContent): Markup {
  if (content.visits.length === 0) {
    return html`<p class="muted">${say('proof.document.noVisits')}</p>`;
  }
  const { date, time } = formatsFor(content.parties.from);
  const rows = content.visits.map(
    visit =>
      html`<tr>
        <td class="text description">${getUserName(content, visit.userId)}</td>
        <td class="figure">${date(visit.start)}</td>
        <td class="figure">${time(visit.start)}</td>
        <td class="figure">${formatVisitEnd(content, visit)}</td>
      </tr>`,
  );
  return html`<table class="lines">
    <thead>
      <tr>
        <th>${say('proof.document.who')}</th>
        <th class="figure">${say('proof.document.date')}</th>
        <th class="figure">${say('proof.document.from')}</th>
        <th class="figure">${say('proof.document.to')}</th>
      </tr>
    </thead>
    ${rows}
  </table>`;
}

export function renderWorkNote(content: ProofContent, record: Row<'workRecords'>): Markup {
  const task = content.tasks.find(({ id }) => id === record.taskId);
  const day = formatsFor(content.parties.from).date(record.start);
  return html`<div class="note">
    <b class="text">${task?.name}</b>
    <span class="muted">· ${getUserName(content, record.userId)} · ${day}</span>
    <div class="text">${record.notes}</div>
  </div>`;
}

export function renderChecklist(content: ProofContent, task: Row<'tasks'>): Markup {
  const items = getChecklistItems(task);
  const done = items.filter(({ tick }) => tick).length;
  const rows = items.map(({ item, tick }) => {
    const result = tick
      ? `${getUserName(content, tick.userId)} · ${formatInstant(content, tick.at)}`
      : say('proof.document.notDone');
    return html`<tr>
      <td class="tick">
        <svg viewBox="0 0 24 24">
          <rect x="3" y="3" width="18" height="18" rx="3" />
          ${tick && html`<path d="M7.5 12.5l3 3 6-7" />`}
        </svg>
      </td>
      <td class="text description">${item}</td>
      <td class="figure muted">${result}</td>
    </tr>`;
  });
  return html`<table class="lines">
    <thead>
      <tr>
        <th class="text" colspan="2">${task.name}</th>
        <th class="figure">${say('proof.document.progress', { done, total: items.length })}</th>
      </tr>
    </thead>
    ${rows}
  </table>`;
}

function renderPhoto(content: ProofContent, { file, dataUri }: ProofPhoto): Markup {
  const origin = say(file.fromCamera ? 'proof.document.photoTaken' : 'proof.document.photoAdded', {
    when: formatInstant(content, file.takenAt),
    name: getUserName(content, file.uploaderId),
  });
  const pin = findCoordinates(file);
  const coordinates = pin && `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`;
  return html`<div class="tile">
    <img alt="" src="${dataUri}" />
    <b class="text">${splitFileName(file).baseName}</b>
    <div class="muted">${origin}</div>
    <div class="muted">${coordinates && say('proof.document.gps', { coordinates })}</div>
  </div>`;
}

export function renderPhotos(content: ProofContent, photos: ProofPhoto[]): Markup[] {
  const tiles = photos.map(photo => renderPhoto(content, photo));
  const counts = { shown: photos.length, total: content.photoCount };
  return counts.shown < counts.total
    ? [...tiles, html`<p class="muted">${say('proof.document.photosOmitted', counts)}</p>`]
    : tiles;
}

export function renderSignature(content: ProofContent, signature: Row<'signatures'>): Markup {
  const when = formatInstant(content, signature.createdAt);
  const name = getUserName(content, signature.userId);
  return html`<div class="tile">
    <p>${say('proof.statement')}</p>
    <svg viewBox="${SIGNATURE_VIEW_BOX}" preserveAspectRatio="xMinYMid">
      <path d="${signature.strokes}" stroke-width="${SIGNATURE_STROKE_WIDTH}" />
    </svg>
    <b class="text">${signature.name}</b>
    <div class="muted">${say('proof.document.signed', { when, name })}</div>
  </div>`;
}
