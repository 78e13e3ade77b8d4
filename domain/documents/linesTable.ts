import { taxByRate } from '../money/totals';
import type { Row } from '../records/collections';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { html } from './html';
import type { Parties } from './parties';

/** All that a document may show of a line: no cost and no margin. */
export type PaperLine = Pick<
  Row<'lineItems'>,
  'description' | 'qty' | 'unit' | 'sell' | 'amount' | 'taxRate'
> & { code?: string };

export interface LinesTable {
  parties: Parties;
  /** An empty list omits the table. */
  lines: PaperLine[];
  taxRate: string;
  /** Adds a column of supplier codes. */
  showCodes?: boolean;
  /** Omits the unit price, tax and amount columns. */
  hidePrices?: boolean;
}

const MAX_UNBROKEN_CHARACTERS = 600;
const MAX_UNBROKEN_LINES = 10;

/** A long description may span pages; a short one moves to the next page whole. */
const isUnbreakable = ({ description }: PaperLine) =>
  description.length < MAX_UNBROKEN_CHARACTERS &&
  description.split('\n').length < MAX_UNBROKEN_LINES;

interface Column {
  heading: string;
  className: string;
  visible: boolean;
  getText(line: PaperLine): string;
}

function getColumns({ parties, lines, taxRate, showCodes, hidePrices }: LinesTable): Column[] {
  const { money, unitPrice, number } = formatsFor(parties.from);
  const columns: Column[] = [
    {
      heading: say('quotes.document.code'),
      className: 'code',
      visible: !!showCodes && lines.some(line => line.code),
      getText: line => line.code ?? '',
    },
    {
      heading: say('common.document.description'),
      className: 'description text',
      visible: true,
      getText: line => line.description,
    },
    {
      heading: say('common.document.qty'),
      className: 'figure',
      visible: true,
      getText: line => `${number(line.qty)} ${line.unit}`,
    },
    {
      heading: say('common.document.unitPrice'),
      className: 'figure',
      visible: !hidePrices,
      getText: line => unitPrice(line.sell),
    },
    {
      heading: parties.from.taxLabel,
      className: 'figure',
      visible: !hidePrices && taxByRate(lines, taxRate).length > 1,
      getText: line => `${number(line.taxRate ?? taxRate)}%`,
    },
    {
      heading: say('common.document.amount'),
      className: 'figure',
      visible: !hidePrices,
      getText: line => money(line.amount),
    },
  ];
  return columns.filter(column => column.visible);
}

export function renderLinesTable(table: LinesTable) {
  if (table.lines.length === 0) {
    return null;
  }
  const columns = getColumns(table);
  const headings = columns.map(
    ({ className, heading }) => html`<th class="${className}">${heading}</th>`,
  );
  const rows = table.lines.map(
    line =>
      html`<tr class="${isUnbreakable(line) && 'unbreakable'}">
        ${columns.map(column => html`<td class="${column.className}">${column.getText(line)}</td>`)}
      </tr>`,
  );
  return html`<table class="lines">
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}
