import { existsSync, readdirSync, readFileSync } from 'node:fs';
import axe from 'axe-core';
import { DEMO_PASSWORD, demoStaff } from '../../dev/demo/firm';
import { seedDemo } from '../../dev/demo/seed';
import { signUp } from '../support/firm';
import { expect, test } from '../support/screens';
import { addExtraPhotos } from './tour/demoData';
import { filterByRole, listRouteNames } from './tour/steps';
import { refusedWriteTour, signedInTour, signedOutTour } from './tour/tours';

const FAILING_IMPACTS = ['serious', 'critical'];

const testOnDemo = test.extend({
  demoBusiness: [
    async ({ server }, provide) => {
      await seedDemo(server);
      await addExtraPhotos(server.url);
      await provide();
    },
    { scope: 'worker', auto: true, timeout: 150_000 },
  ],
});

/** Reads the registries as text, because Node cannot import React Native. */
const listRegisteredRouteNames = () =>
  readdirSync('src/screens')
    .map(area => `src/screens/${area}/index.ts`)
    .filter(existsSync)
    .flatMap(path =>
      readFileSync(path, 'utf8')
        .split(': Screens =')[1]
        .match(/\w+(?=:)/g),
    );

async function findAccessibilityFaults(page) {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(violation => FAILING_IMPACTS.includes(violation.impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

async function runSteps(app, steps) {
  for (const { name, routeName, open, children, close } of steps) {
    await test.step(name, async () => {
      await open?.(app);
      if (routeName) {
        await expect(app.page.getByTestId(`screen-${routeName}`).last()).toBeVisible();
      }
      await app.seeNo('Loading…');
      expect.soft(await findAccessibilityFaults(app.page), name).toEqual([]);
      await runSteps(app, children);
      await close?.(app);
    });
  }
}

/** The `openApp` fixture also fails the test on any console warning or error. */
async function runTour(app, steps) {
  await app.page.removeLocatorHandler(app.locationPrompt);
  await app.page.evaluate(axe.source);
  await runSteps(app, steps);
}

test('the tours visit every registered screen', () => {
  const visited = listRouteNames([...signedOutTour, ...signedInTour, ...refusedWriteTour]);
  expect(new Set(visited)).toEqual(new Set(['Tabs', ...listRegisteredRouteNames()]));
});

test('the signed-out screens are accessible', async ({ openApp }) => {
  await runTour(await openApp(), signedOutTour);
});

test('the screens of a refused write are accessible', async ({ server, openApp }) => {
  const admin = await signUp(server);
  const client = await admin.post('/clients', { name: 'Harbour Builders' });
  const quote = await admin.post('/quotes', { clientId: client.id, title: 'Garage lights' });
  const app = await openApp(admin);
  await app.tab('Sales');
  await app.chip('Quotes');
  await app.tapRow(quote.title);
  await app.chip('Details');
  await app.tap('Edit');
  await app.setOffline(true);
  await app.submit({ Title: 'Shed lights' });
  await admin.post(`/quotes/${quote.id}/accept`);
  await admin.post(`/quotes/${quote.id}/convert`);
  await app.setOffline(false);
  await app.text('A change was not accepted.').click();

  await runTour(app, refusedWriteTour);
});

for (const { role, email } of [demoStaff.admin, demoStaff.office, demoStaff.sparky]) {
  testOnDemo(`every screen of the ${role} role is accessible`, async ({ openApp }) => {
    test.slow();
    const app = await openApp();
    await app.signIn(email, DEMO_PASSWORD);
    await runTour(app, filterByRole(signedInTour, role));
  });
}
