import { uniq } from 'es-toolkit';
import { html, type Markup } from '../documents/html';
import { renderDocument, type Printable } from '../documents/paper';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import type { ProofContent, ProofPhoto } from './content';
import {
  renderChecklist,
  renderPhotos,
  renderSignature,
  renderVisits,
  renderWorkNote,
} from './documentParts';
import { proofStyles } from './documentStyles';

/** Returns false, which prints nothing, if `parts` is empty. */
const renderSection = (title: string, parts: Markup[]) =>
  parts.length > 0 &&
  html`<section class="proof">
    <h3>${title}</h3>
    ${parts}
  </section>`;

function getDateFacts({ parties, visits }: ProofContent) {
  const days = uniq(visits.map(visit => formatsFor(parties.from).date(visit.start)));
  const firstDay = days[0] ?? null;
  if (days.length <= 1) {
    return [{ label: say('proof.document.date'), value: firstDay }];
  }
  return [
    { label: say('proof.document.firstDay'), value: firstDay },
    { label: say('proof.document.lastDay'), value: days.at(-1) ?? null },
  ];
}

/** The client reads this document, so it must not show any rate, cost or price. */
export function renderProof(content: ProofContent, photos: ProofPhoto[]): Printable {
  const { job, parties, logo, siteAddress } = content;
  const notes = content.workRecords
    .filter(record => record.notes)
    .map(record => renderWorkNote(content, record));
  const checklists = content.tasks
    .filter(task => task.checklist)
    .map(task => renderChecklist(content, task));
  const signatures = content.signatures.map(signature => renderSignature(content, signature));
  const sections = [
    renderSection(say('proof.document.visits'), [renderVisits(content)]),
    renderSection(say('proof.document.notes'), notes),
    renderSection(say('proof.document.checklists'), checklists),
    renderSection(say('proof.document.photos'), renderPhotos(content, photos)),
    renderSection(say('proof.document.signOff'), signatures),
  ];
  return renderDocument(
    {
      title: say('proof.document.title'),
      number: job.number,
      logo,
      parties,
      recipientLabel: say('proof.document.client'),
      addresses: [
        {
          label: say('proof.document.site'),
          value: siteAddress === parties.to.address ? null : siteAddress,
        },
      ],
      facts: getDateFacts(content),
      subject: job.title,
    },
    html`${proofStyles}${sections}`,
  );
}
