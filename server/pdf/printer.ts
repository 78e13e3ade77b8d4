import { Semaphore } from 'es-toolkit';
import type { Browser } from 'playwright-core';

/** Turns a document's HTML into a PDF. Pages run no script and reach no network. */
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
        await page.route('**', request => request.abort());
        await page.setContent(html);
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
