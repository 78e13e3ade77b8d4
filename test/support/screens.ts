import { readFile } from 'node:fs/promises';
import { expect, test as base } from '@playwright/test';
import { startPreview } from '../../dev/preview';
import { PASSWORD } from './firm';
import { startRealServer } from './realServer';

const startingWith = text => new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);

/** The app on one person's phone, worked by what its screens say. */
class App {
  complaints = [];

  constructor(context, url) {
    Object.assign(this, { context, url });
  }

  /** Closes the app if it is open, and opens it. */
  async open() {
    await this.page?.evaluate(() => navigator.serviceWorker.ready);
    await this.page?.close();
    this.page = await this.context.newPage();
    this.page.on('pageerror', error => this.complaints.push(error.stack));
    this.page.on('console', message => {
      // Chromium itself reports each refused or offline request.
      if (
        ['error', 'warning'].includes(message.type()) &&
        !message.text().startsWith('Failed to load resource')
      ) {
        this.complaints.push(message.text());
      }
    });
    // The first clock-in opens this prompt. Tests of the prompt itself remove the handler.
    this.locationPrompt = this.page.getByText('Share your location while you work?');
    await this.page.addLocatorHandler(this.locationPrompt, () => this.tap('Not now'));
    await this.page.goto(this.url);
  }

  async signIn(email, password = PASSWORD) {
    await this.fill({ Email: email, Password: password });
    await this.tap('Sign in');
    await expect(this.page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
    await this.seeNo('Loading…');
  }

  /** Of two with one name, the later is in the sheet or dialog on top. */
  button = name => this.page.getByRole('button', { name, exact: true }).last();
  field = label => this.page.getByRole('textbox', { name: label, exact: true }).last();
  text = text => this.page.getByText(text).filter({ visible: true });

  tap = name => this.button(name).click();
  /** Taps a row, or anything else whose label begins so. */
  tapRow = title => this.button(startingWith(title)).click();
  tab = name => this.page.getByRole('tab', { name }).click();
  chip = name =>
    this.page
      .getByRole('radio', { name: startingWith(name) })
      .last()
      .click();
  tick = name =>
    this.page
      .getByRole('checkbox', { name: startingWith(name) })
      .last()
      .click();

  see = text => expect(this.text(text).first()).toBeVisible();
  seeNo = text => expect(this.text(text)).toHaveCount(0);
  seeFact = (label, value) =>
    expect(
      this.page.getByRole('group', { name: `${label}: ${value}`, exact: true }).first(),
    ).toBeVisible();

  setOffline = offline => this.context.setOffline(offline);
  setTime = instant => this.context.clock.setSystemTime(instant);

  async fill(values) {
    for (const [label, value] of Object.entries(values)) {
      await this.field(label).fill(value);
    }
  }

  /** Fills in a form, saves it, and waits until it has closed. */
  async submit(values, button = 'Save') {
    await this.fill(values);
    await this.tap(button);
    await expect(this.button(button)).toBeHidden();
  }

  /** Sets a date (YYYY-MM-DD) or a time (HH:mm) through its picker. */
  async pick(label, value) {
    await this.tapRow(`${label}:`);
    await this.page.locator('input[type=date], input[type=time]').fill(value);
    await this.tap('Done');
  }

  async back(screens = 1) {
    for (let left = screens; left > 0; left--) {
      await this.tap('Back');
    }
  }

  /** Taps a button that shares a file, and gives the file. */
  async download(button) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** Keeps a picture of the screen in test-results/screens. */
  shot = name =>
    this.page.screenshot({ path: `test-results/screens/${name}.png`, animations: 'disabled' });
}

export const test = base.extend({
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await startRealServer();
      const preview = await startPreview(server, 0);
      await provide(Object.assign(server, { appUrl: preview.url }));
      preview.stop();
      await server.stop();
    },
    { scope: 'worker', timeout: 60_000 },
  ],

  /** Opens the app on a new phone, signed in where a person is given. Its console must stay silent. */
  async openApp({ browser, server }, provide, testInfo) {
    const apps = [];
    await provide(async (person, options) => {
      const app = new App(await browser.newContext(options), server.appUrl);
      apps.push(app);
      await app.open();
      if (person) {
        await app.signIn(person.user.email);
      }
      return app;
    });
    for (const [index, app] of apps.entries()) {
      if (testInfo.status !== 'passed') {
        await app.page.screenshot({ path: testInfo.outputPath(`phone-${index + 1}.png`) });
      }
      await app.context.close();
    }
    expect(apps.flatMap(app => app.complaints)).toEqual([]);
  },
});

export { expect };
