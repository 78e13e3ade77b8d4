import { compact } from 'es-toolkit';
import { taxByRate, type Totals } from '../money/totals';
import type { Row } from '../records/collections';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { html } from './html';
import type { Parties } from './parties';
import { paperStyles } from './styles';

/** All that a document may show of a line: no cost and no margin. */
export type PaperLine = Pick<
  Row<'lineItems'>,
  'description' | 'qty' | 'unit' | 'sell' | 'amount' | 'taxRate'
>;

interface Labelled {
  label: string;
  /** An empty one is left out. */
  value: string | null;
  strong?: boolean;
}

/** The content of a quote, order or invoice. One layout serves them all. */
export interface Paper {
  title: string;
  number: string | null;
  parties: Parties;
  recipientLabel: string;
  facts: Labelled[];
  lines: PaperLine[];
  taxRate: string;
  sums: Labelled[];
  closing: Labelled[];
}

/** A document that is ready to print, on the phone or on the server. */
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

const block = (text: string, style = '') => html`<div class="text ${style}">${text}</div>`;
const filled = (items: Labelled[]) => items.filter(item => item.value);

function linesTable({ lines, taxRate, parties }: Paper) {
  const { money, unitPrice, number } = formatsFor(parties.from);
  const ratesDiffer = taxByRate(lines, taxRate).length > 1;
  // A long description may run over the page; a short one moves to the next page whole.
  const isShort = ({ description }: PaperLine) =>
    description.length < 600 && description.split('\n').length < 10;
  const rows = lines.map(
    line =>
      html`<tr class="${isShort(line) && 'short'}">
        <td>${block(line.description)}</td>
        <td class="figure">${number(line.qty)} ${line.unit}</td>
        <td class="figure">${unitPrice(line.sell)}</td>
        ${ratesDiffer && html`<td class="figure">${number(line.taxRate ?? taxRate)}%</td>`}
        <td class="figure">${money(line.amount)}</td>
      </tr>`,
  );
  return html`<table class="lines">
    <thead>
      <tr>
        <th>${say('common.document.description')}</th>
        <th class="figure">${say('common.document.qty')}</th>
        <th class="figure">${say('common.document.unitPrice')}</th>
        ${ratesDiffer && html`<th class="figure">${parties.from.taxLabel}</th>`}
        <th class="figure">${say('common.document.amount')}</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

export function printable(paper: Paper): Printable {
  const { from, to } = paper.parties;
  const number = paper.number ?? say('common.document.draft');
  const taxNumber =
    from.taxNumber &&
    say('common.document.taxNumber', { label: from.taxLabel, number: from.taxNumber });
  const facts = filled(paper.facts).map(
    ({ label, value }) =>
      html`<tr>
        <td class="quiet figure">${label}</td>
        <td class="text">${value}</td>
      </tr>`,
  );
  const sums = filled(paper.sums).map(
    ({ label, value, strong }) =>
      html`<tr class="${strong && 'strong'}">
        <td>${label}</td>
        <td class="figure">${value}</td>
      </tr>`,
  );
  const closing = filled(paper.closing).map(
    ({ label, value }) =>
      html`<section>
        <h2>${label}</h2>
        ${block(value ?? '')}
      </section>`,
  );

  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${paper.title} ${number}</title>
        ${paperStyles}
      </head>
      <body>
        <header>
          <div>
            ${block(from.name, 'name')}
            ${block(compact([from.address, from.phone, from.email, taxNumber]).join('\n'), 'quiet')}
          </div>
          <div class="figure">
            <h1>${paper.title}</h1>
            <div class="name">${number}</div>
          </div>
        </header>
        <div class="parties">
          <div>
            <h2>${paper.recipientLabel}</h2>
            ${block(to.name, 'name')} ${block(to.address, 'quiet')}
          </div>
          <table class="facts">
            ${facts}
          </table>
        </div>
        ${linesTable(paper)}
        <table class="sums">
          ${sums}
        </table>
        ${closing}
      </body>
    </html>`;
  return {
    fileName: `${`${paper.title} ${number}`.replace(/[^\w-]+/g, '-')}.pdf`,
    html: page.source,
  };
}
