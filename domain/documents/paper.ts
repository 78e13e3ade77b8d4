import { compact } from 'es-toolkit';
import { taxByRate, type Totals } from '../money/totals';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { html, type Markup } from './html';
import { renderLinesTable, type LinesTable, type PaperLine } from './linesTable';
import type { Parties } from './parties';
import { paperStyles, renderFooterRule } from './styles';

export type { PaperLine };

interface Labelled {
  label: string;
  /** An item with an empty value is omitted. */
  value: string | null;
  strong?: boolean;
}

export interface CaptionedImage {
  caption: string;
  mime: string;
  base64: string;
}

/** What every document shows above its own content. */
export interface Letterhead {
  parties: Parties;
  title: string;
  number: string | null;
  /** The result of `getLogo`. */
  logo?: string | null;
  /** A status shown under the number, such as "Paid" or "Void". */
  badge?: string | null;
  recipientLabel: string;
  /** Shown beside the recipient, such as a site or delivery address. */
  addresses?: Labelled[];
  facts: Labelled[];
  /** A heading above the content. */
  subject?: string;
}

/** The content of a quote, order or invoice. One layout serves them all. */
export interface Paper extends Letterhead, LinesTable {
  /** Text sections before the lines. */
  opening?: Labelled[];
  sums: Labelled[];
  /** Text sections after the sums. */
  closing: Labelled[];
  /** Printed after the document, one to a page. */
  images?: CaptionedImage[];
}

/** A document that is ready to print. The printer adds the page margins and page numbers. */
export interface Printable {
  fileName: string;
  html: string;
}

/** Subtotal, tax for each rate and total, as both screens and paper list them. */
export function sumsOf(
  document: Totals & { taxRate: string },
  lines: PaperLine[],
  seller: Pick<Parties['from'], 'taxLabel' | 'locale' | 'currency' | 'timeZone'>,
) {
  const { money, number } = formatsFor(seller);
  const taxes = taxByRate(lines, document.taxRate);
  const shown = taxes.some(({ rate }) => rate !== '0') ? taxes : [];
  return [
    { label: say('common.document.subtotal'), value: money(document.subtotal), strong: false },
    ...shown.map(({ rate, tax }) => ({
      label: `${seller.taxLabel} ${number(rate)}%`,
      value: money(tax),
      strong: false,
    })),
    { label: say('common.document.total'), value: money(document.total), strong: true },
  ];
}

const renderText = (text: string | null, className = '') =>
  html`<div class="text ${className}">${text}</div>`;

const omitEmpty = (items: Labelled[] = []) => items.filter(item => item.value);

const renderSections = (sections?: Labelled[]) =>
  omitEmpty(sections).map(
    ({ label, value }) =>
      html`<section>
        <h3>${label}</h3>
        ${renderText(value)}
      </section>`,
  );

function renderLabelledTable(className: string, items: Labelled[]) {
  const rows = omitEmpty(items).map(
    ({ label, value, strong }) =>
      html`<tr class="${strong && 'strong'}">
        <th scope="row">${label}</th>
        <td class="text">${value}</td>
      </tr>`,
  );
  return html`<table class="${className}">
    ${rows}
  </table>`;
}

function renderHeader({ parties: { from }, title, logo, badge }: Letterhead, number: string) {
  const taxNumberKey =
    from.currency === 'AUD' ? 'quotes.document.abn' : 'common.document.taxNumber';
  const taxNumber =
    from.taxNumber && say(taxNumberKey, { label: from.taxLabel, number: from.taxNumber });
  const details = compact([from.address, compact([from.phone, from.email]).join(' · '), taxNumber]);
  return html`<header>
    <div>
      ${logo && html`<img class="logo" alt="" src="${logo}" />`} ${renderText(from.name, 'name')}
      ${renderText(details.join('\n'), 'muted')}
    </div>
    <div class="title">
      <h1>${title}</h1>
      <div class="name">${number}</div>
      ${badge && html`<div class="badge">${badge}</div>`}
    </div>
  </header>`;
}

const renderImagePage = ({ caption, mime, base64 }: CaptionedImage) =>
  html`<figure>
    <figcaption class="text">${caption}</figcaption>
    <img alt="" src="data:${mime};base64,${base64}" />
  </figure>`;

export function renderDocument(paper: Letterhead, content: Markup): Printable {
  const { to } = paper.parties;
  const number = paper.number ?? say('common.document.draft');
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${paper.title} ${number}</title>
        ${paperStyles} ${renderFooterRule(`${paper.title} ${number}`)}
      </head>
      <body>
        ${renderHeader(paper, number)}
        <div class="parties">
          <section>
            <h3>${paper.recipientLabel}</h3>
            ${renderText(to.name, 'name')} ${renderText(to.address)}
          </section>
          ${renderSections(paper.addresses)} ${renderLabelledTable('facts', paper.facts)}
        </div>
        ${paper.subject && html`<h2 class="text">${paper.subject}</h2>`} ${content}
      </body>
    </html>`;
  return {
    fileName: `${`${paper.title} ${number}`.replace(/[^\w-]+/g, '-')}.pdf`,
    html: page.source,
  };
}

export const printable = (paper: Paper) =>
  renderDocument(
    paper,
    html`${renderSections(paper.opening)} ${renderLinesTable(paper)}
      <div class="unbreakable">${renderLabelledTable('sums', paper.sums)}</div>
      ${renderSections(paper.closing)} ${paper.images?.map(renderImagePage)}`,
  );
