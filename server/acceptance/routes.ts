import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod';
import { answerQuoteOnline, getOfferStatus } from '@jobwren/domain/acceptance/answer';
import { answerInput } from '@jobwren/domain/acceptance/fields';
import type { Markup } from '@jobwren/domain/documents/html';
import { getLogo } from '@jobwren/domain/documents/logo';
import { dayOf } from '@jobwren/domain/time/zone';
import { findAdmin } from '../business/findAdmin';
import { publicRoute, type PublicRoute, type Route } from '../http/route';
import { needed } from '../mail/letter';
import { renderQuotePdf } from '../quotes/pdf';
import type { Services } from '../services';
import { findQuoteLink, type QuoteLink } from './links';
import { renderErrorPage, renderQuotePage } from './page';

const MAX_DOWNLOADS_PER_MINUTE = 10;

const PAGE_HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
  'X-Robots-Tag': 'noindex',
};

const parseForm = promisify(express.urlencoded());

function sendPage(response: Response, status: number, page: Markup): void {
  response.status(status).set(PAGE_HEADERS).type('html').send(page.source);
}

/** The link's snapshot with the business's logo, and the present status of its offer. */
const loadLinkedQuote = ({ ledger }: Services, link: QuoteLink) =>
  ledger.read(link, async records => {
    const quote = await needed(records, 'quotes', link.quoteId);
    const today = dayOf(new Date().toISOString(), link.paper.parties.from.timeZone);
    const files = await records.list('files', { quoteId: quote.id });
    return {
      quote,
      paper: { ...link.paper, logo: await getLogo(records) },
      files: link.fileIds.flatMap(id => files.filter(file => file.id === id)),
      status: await getOfferStatus(records, quote, link.fingerprint, today),
    };
  });

interface LinkRequest {
  token: string;
  link: QuoteLink;
  request: Request;
  response: Response;
}

/** The client's page for a quote. The token in the path is its only credential. */
export function createAcceptanceRoutes(services: Services): Route[] {
  const downloadLimiter = new RateLimiterMemory({ points: MAX_DOWNLOADS_PER_MINUTE, duration: 60 });

  const createLinkRoute = (
    route: PublicRoute['route'],
    title: string,
    handleLink: (linkRequest: LinkRequest) => Promise<void>,
  ) =>
    publicRoute({
      route,
      title,
      input: z.object({ token: z.string() }),
      async handle({ input: { token }, request, response }) {
        const link = await findQuoteLink(services.db, token);
        return link
          ? handleLink({ token, link, request, response })
          : sendPage(response, 404, renderErrorPage('notFound'));
      },
    });

  async function showQuote({ token, link, response }: LinkRequest) {
    sendPage(response, 200, renderQuotePage({ ...(await loadLinkedQuote(services, link)), token }));
  }

  async function downloadPdf({ token, link, response }: LinkRequest) {
    const isAllowed = await downloadLimiter.consume(token).catch(() => false);
    if (!isAllowed) {
      return sendPage(response, 429, renderErrorPage('rateLimited'));
    }
    const { fileName, pdf } = await renderQuotePdf(services, await loadLinkedQuote(services, link));
    response.attachment(fileName).send(pdf);
  }

  async function submitAnswer({ token, link, request, response }: LinkRequest) {
    await parseForm(request, response);
    const answer = answerInput.safeParse(request.body).data;
    if (!answer) {
      const linkedQuote = await loadLinkedQuote(services, link);
      return sendPage(response, 422, renderQuotePage({ ...linkedQuote, token, isInvalid: true }));
    }
    const admin = await findAdmin(services.db, link.businessId);
    await services.ledger.write(admin, ctx => answerQuoteOnline(ctx, link, answer));
    // A relative location also works behind a proxy that adds a path prefix.
    response.redirect(303, token);
  }

  return [
    createLinkRoute('GET /q/:token', "An emailed quote, as the client's HTML page", showQuote),
    createLinkRoute('GET /q/:token/pdf', 'An emailed quote, as a PDF', downloadPdf),
    createLinkRoute(
      'POST /q/:token',
      "The client's answer, as a form: status=accepted with name, or status=declined with reason",
      submitAnswer,
    ),
  ];
}
