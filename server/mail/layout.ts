import { compact } from 'es-toolkit';
import { html } from '@jobwren/domain/documents/html';
import type { Row } from '@jobwren/domain/records/collections';
import { say } from '@jobwren/domain/text/say';

export interface Content {
  subject: string;
  /** Plain text. Empty ones are left out. */
  paragraphs: string[];
  code?: string;
  /** A button after the paragraphs. */
  link?: { label: string; url: string };
  attachments?: { filename: string; content: Buffer; contentType?: string }[];
}

const renderButton = ({ label, url }: NonNullable<Content['link']>) =>
  html`<p style="margin:0 0 24px">
    <a
      href="${url}"
      style="display:inline-block;padding:13px 24px;border-radius:12px;background:#14284b;color:#fff;font-weight:600;text-decoration:none"
      >${label}</a
    >
  </p>`;

/** Every mail's one look, as plain text and as HTML. */
export function layOut({ paragraphs, code, link }: Content, business: Row<'business'>) {
  const body = compact(paragraphs);
  const signature = compact([business.name, business.phone, business.email]).join('\n');
  const paragraph = (text: string) =>
    html`<p style="margin:0 0 16px;white-space:pre-wrap">${text}</p>`;
  const page = html`<!doctype html>
    <html lang="en">
      <body
        style="margin:0;padding:16px;background:#f9fafb;color:#111827;font:15px/1.5 Inter,Arial,sans-serif"
      >
        <div
          style="max-width:560px;margin:auto;background:#fff;border:1px solid #e5e7eb;border-radius:16px;overflow:hidden"
        >
          <div
            style="padding:16px 24px;background:#14284b;color:#fff;font-size:18px;font-weight:700"
          >
            ${business.name}
          </div>
          <div style="padding:24px 24px 8px">
            ${body.map(paragraph)} ${link && renderButton(link)}
            ${code && html`<p style="margin:0 0 16px;font:700 28px monospace;letter-spacing:2px">${code}</p>`}
            <div style="color:#4b5563">${paragraph(signature)}</div>
          </div>
        </div>
        <p style="text-align:center;font-size:12px;color:#6b7280">
          ${say('common.document.sentWith')}
        </p>
      </body>
    </html>`;
  return { text: compact([...body, link?.url, code, signature]).join('\n\n'), html: page.source };
}
