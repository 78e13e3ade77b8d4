import { compact } from 'es-toolkit';
import {
  describeOnlineAnswer,
  getCurrentOnlineAnswer,
  type OfferStatus,
} from '@jobwren/domain/acceptance/answer';
import { html, type Markup } from '@jobwren/domain/documents/html';
import type { Paper, PaperLine } from '@jobwren/domain/documents/paper';
import { getQuoteNoun } from '@jobwren/domain/quotes/noun';
import type { Row } from '@jobwren/domain/records/collections';
import { buildEmailUrl, buildPhoneUrl } from '@jobwren/domain/sales/contact';
import { formatsFor } from '@jobwren/domain/text/format';
import { say } from '@jobwren/domain/text/say';
import { renderAnswerForms } from './answerForms';
import { pageStyles } from './styles';

interface QuotePage {
  token: string;
  /** The snapshot that was emailed. Of the current `quote`, only the answer is shown. */
  paper: Paper;
  quote: Row<'quotes'>;
  status: OfferStatus;
  isInvalid?: boolean;
}

const renderDocument = (title: string, header: Markup | null, content: Markup) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${pageStyles}
      </head>
      <body>
        <header><div>${header}</div></header>
        <main>${content}</main>
      </body>
    </html>`;

const getName = ({ title, number }: Paper) =>
  say('acceptance.page.title', { title, number: number ?? '' });

const getTotal = (paper: Paper) => paper.sums.find(sum => sum.strong)?.value ?? '';

function renderRows(items: Paper['facts']) {
  const rows = items.map(
    ({ label, value, strong }) =>
      value &&
      html`<div class="row ${strong && 'strong'}">
        <dt>${label}</dt>
        <dd class="text">${value}</dd>
      </div>`,
  );
  return html`<dl>${rows}</dl>`;
}

const renderTextSections = (sections: Paper['closing'] = []) =>
  sections.map(
    ({ label, value }) =>
      value &&
      html`<section>
        <h2>${label}</h2>
        <p class="text">${value}</p>
      </section>`,
  );

function renderLine({ parties, hidePrices }: Paper, line: PaperLine) {
  const { money, unitPrice, number } = formatsFor(parties.from);
  const quantity = compact([number(line.qty), line.unit]).join(' ');
  return html`<div class="row line">
    <dt>
      <p class="text">${line.description}</p>
      <p class="muted">${hidePrices ? quantity : `${quantity} × ${unitPrice(line.sell)}`}</p>
    </dt>
    <dd>${!hidePrices && money(line.amount)}</dd>
  </div>`;
}

function renderStatus({ status, quote, paper }: QuotePage) {
  if (status === 'open') {
    return null;
  }
  const business = paper.parties.from;
  // The answer to a later version would disclose that version's total.
  const answer = status !== 'changed' && getCurrentOnlineAnswer(quote);
  const values = { business: business.name, title: paper.title, noun: getQuoteNoun(quote) };
  return html`<section role="status" class="status ${status}">
    <h2>${say(`acceptance.page.${status}.title`, values)}</h2>
    <p>${say(`acceptance.page.${status}.text`, values)}</p>
    ${answer && html`<p class="muted">${describeOnlineAnswer(answer, business)}</p>`}
  </section>`;
}

function renderSummary({ paper, status, token }: QuotePage) {
  const { name, address } = paper.parties.to;
  const recipient = { label: paper.recipientLabel, value: compact([name, address]).join('\n') };
  const answerLabel = say('acceptance.page.jumpToAnswer');
  return html`<section>
    <div>
      ${paper.subject && html`<p class="muted">${getName(paper)}</p>`}
      <h1>${paper.subject || getName(paper)}</h1>
    </div>
    <p class="total">${getTotal(paper)}</p>
    ${renderRows([recipient, ...(paper.addresses ?? []), ...paper.facts])}
    <div class="actions">
      <a class="button" href="${token}/pdf">${say('acceptance.page.download')}</a>
      ${status === 'open' && html`<a class="button primary" href="#answer">${answerLabel}</a>`}
    </div>
  </section>`;
}

const renderContact = ({ name, phone, email }: Paper['parties']['from']) =>
  html`<footer>
    <p class="muted">${say('acceptance.page.questions', { business: name })}</p>
    ${phone && html`<a href="${buildPhoneUrl(phone)}">${phone}</a>`}
    ${email && html`<a href="${buildEmailUrl(email)}">${email}</a>`}
  </footer>`;

export function renderQuotePage(page: QuotePage): Markup {
  const { paper, status, isInvalid = false } = page;
  const business = paper.parties.from;
  const lines = paper.lines.map(line => renderLine(paper, line));
  return renderDocument(
    `${getName(paper)} · ${business.name}`,
    html`${paper.logo && html`<img alt="" src="${paper.logo}" />`} ${business.name}`,
    html`${renderStatus(page)} ${renderSummary(page)} ${renderTextSections(paper.opening)}
      <section>${lines.length > 0 && html`<dl>${lines}</dl>`} ${renderRows(paper.sums)}</section>
      ${renderTextSections(paper.closing)}
      ${status === 'open' && renderAnswerForms(getQuoteNoun(page.quote), getTotal(paper), isInvalid)}
      ${renderContact(business)}`,
  );
}

export function renderErrorPage(error: 'notFound' | 'rateLimited'): Markup {
  const title = say(`acceptance.page.${error}.title`);
  return renderDocument(
    title,
    null,
    html`<section>
      <h1>${title}</h1>
      <p>${say(`acceptance.page.${error}.text`)}</p>
    </section>`,
  );
}
