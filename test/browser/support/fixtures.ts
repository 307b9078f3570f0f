import { expect, test as base } from '@playwright/test';

import { arrival, commitEach } from '@Store/edits';

import { believableMonth } from '../../../dev/samples/believableMonth';
import { plantRows, rowsOf } from '../../support/browserStore';
import { openPlanner, TODAY } from '../../support/testPlanner';

// Records are prepared here and read in a browser that is set to UTC.
process.env.TZ = 'UTC';

export { expect };

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1360, height: 844 };

/** Starts a browser profile's clock at 09:00 on Friday 8 January 2027, and gathers its errors. */
const watch = async (context, errors) => {
  await context.clock.install({ time: new Date(`${TODAY}T09:00Z`) });
  context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  context.on('weberror', (failure) => errors.push(failure.error().stack));
  return context;
};

export const test = base.extend({
  /** Every test fails on an error in the console. One that expects some empties this list. */
  consoleErrors: async ({ baseURL: _ }, provide) => {
    const errors = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },
  context: async ({ context, consoleErrors }, provide) =>
    provide(await watch(context, consoleErrors)),
  /** A page in a second browser profile, with a store of its own. */
  otherDevice: async ({ browser, consoleErrors }, provide) => {
    const context = await watch(await browser.newContext(), consoleErrors);
    await provide(await context.newPage());
    await context.close();
  },
});

/** Opens the app at an address, with the records that `prepare` makes. Gives what `prepare` gave. */
export const openApp = async (page, path = '/', prepare) => {
  let prepared;
  if (prepare) {
    const planner = await openPlanner();
    prepared = await prepare(planner);
    await plantRows(page, rowsOf(planner));
  }
  await page.goto(path);
  // A font that came later would move what a test has measured.
  const isOpen = () => !document.getElementById('splash') && document.fonts.status === 'loaded';
  await page.waitForFunction(isOpen, null, { timeout: 30_000 });
  return prepared;
};

export const addSampleMonth = (planner) => commitEach(planner, believableMonth(TODAY), arrival);

/** A string must be the whole name. */
const byRole = (role) => (within, name) => within.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const checkbox = byRole('checkbox');
export const dialog = byRole('dialog');
export const field = byRole('textbox');
export const heading = byRole('heading');
export const link = byRole('link');
export const radio = byRole('radio');
export const ring = byRole('img');

/** Screens behind the one on show stay in the page, hidden. */
export const text = (within, words) =>
  within.getByText(words, { exact: true }).filter({ visible: true });

/** Drags with the mouse from the middle of an element. */
export const drag = async (page, locator, { x = 0, y = 0 }) => {
  await locator.hover();
  const box = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 12 });
  await page.mouse.up();
};

/** Opens the dev panel, lets `work` use it, and closes it again. */
export const inDevPanel = async (page, work) => {
  await button(page, 'Dev panel').click();
  const panel = dialog(page, 'Dev panel');
  await work(panel);
  await button(panel, 'Close').click();
};
