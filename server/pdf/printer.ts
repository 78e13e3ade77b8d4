import { Semaphore } from 'es-toolkit';
import type { Browser } from 'playwright-core';
import { PAGE_RULE } from '@jobwren/domain/documents/styles';
import { loadFonts } from './fonts';

const PAGE_NUMBER_RULE = '@page { @bottom-right { content: counter(page) " / " counter(pages); } }';

/** Waits for the web fonts. Without any system font, Chromium renders no text in those either. */
const CAN_RENDER_TEXT = `document.fonts.ready.then(
  () => document.createElement('canvas').getContext('2d').measureText('x').width > 0)`;

/** Turns a document's HTML into a PDF with page numbers. Pages run no script and reach no network. */
export class PdfPrinter {
  private browser?: Promise<Browser>;
  private readonly slots = new Semaphore(2);

  constructor(private readonly executablePath: string) {}

  async print(html: string): Promise<Buffer> {
    await this.slots.acquire();
    try {
      this.browser ??= this.launch();
      const page = await (await this.browser).newPage({ javaScriptEnabled: false, offline: true });
      try {
        const fonts = await loadFonts();
        await page.route('**', route => {
          const path = fonts.pathsByUrl.get(route.request().url());
          return path ? route.fulfill({ path }) : route.abort();
        });
        const styles = `<style>${fonts.css} ${PAGE_RULE} ${PAGE_NUMBER_RULE}</style>`;
        await page.setContent(html + styles);
        if (!(await page.evaluate(CAN_RENDER_TEXT))) {
          throw new Error('Chromium found no system font. Install one, such as fonts-dejavu-core.');
        }
        return await page.pdf({ preferCSSPageSize: true, printBackground: true });
      } finally {
        await page.close();
      }
    } finally {
      this.slots.release();
    }
  }

  async close(): Promise<void> {
    await (await this.browser)?.close();
  }

  // Chromium starts with the first document, and again with the first one after a crash.
  private async launch(): Promise<Browser> {
    try {
      const { chromium } = await import('playwright-core');
      const browser = await chromium.launch({
        executablePath: this.executablePath,
        // Chromium connects to a frame's host before `page.route` can abort the request.
        args: ['--host-resolver-rules=MAP * ~NOTFOUND'],
        handleSIGINT: false,
        handleSIGTERM: false,
      });
      return browser.once('disconnected', () => (this.browser = undefined));
    } catch (error) {
      this.browser = undefined;
      throw error;
    }
  }
}
