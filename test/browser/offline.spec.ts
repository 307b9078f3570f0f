import { once } from 'node:events';
import { createServer } from 'node:http';

import { addTask } from '../support/testPlanner';
import { download } from './support/files';
import { button, checkbox, expect, field, link, openApp, test, text } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

const untilInstalled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('the app is installable, and reloads offline with its records', async ({ page, context }) => {
  await openApp(page, '/', (planner) => addTask(planner, 'Read'));
  await checkbox(page, 'Read').check();
  // The box answers at once, and the ring when the tick is stored.
  await expect(button(page, 'Friday, 8 January; Study, 1 of 1 done')).toBeVisible();
  await untilInstalled(page);
  const { installabilityErrors } = await (
    await context.newCDPSession(page)
  ).send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await context.setOffline(true);
  await page.reload();
  await expect(checkbox(page, 'Read')).toBeChecked();
  await link(page, 'Inbox').click();
  await expect(text(page, 'Inbox is empty')).toBeVisible();

  // A headless browser never agrees to keep its storage.
  await openApp(page, '/settings');
  await expect(page.getByRole('status')).toContainText('This browser may clear');
  expect((await download(page, 'Back up now')).contents).toContain('"title":"Read"');
});

test('an update waits for an edit that is open in any window', async ({
  page,
  context,
  baseURL,
}) => {
  let release = 1;
  const host = createServer(async (request, response) => {
    const file = await fetch(new URL(request.url, baseURL));
    response.setHeader('content-type', file.headers.get('content-type'));
    response.write(Buffer.from(await file.arrayBuffer()));
    response.end(request.url === '/service-worker.js' ? `// ${release}` : '');
  }).listen(0, '127.0.0.1');
  await once(host, 'listening');
  host.unref();
  const address = `http://127.0.0.1:${host.address().port}`;

  await openApp(page, `${address}/edit/goal`);
  await field(page, 'Name').fill('Half typed');
  await untilInstalled(page);
  await page.evaluate(() => (window.isOldVersion = true));

  release = 2;
  const other = await context.newPage();
  await openApp(other, address);
  await other.evaluate(async () => (await navigator.serviceWorker.ready).update().then(() => null));
  await button(other, 'Dismiss').click();
  await other.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await button(other, 'Update').click();
  await expect(
    text(other, 'Dayrondo will update as soon as nothing is being edited'),
  ).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Half typed');

  await button(page, 'Save').click();
  await page.waitForFunction(() => !window.isOldVersion);
  await openApp(page, `${address}/goals`);
  await expect(button(page, 'Half typed')).toBeVisible();
});
