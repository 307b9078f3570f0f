import { addTask } from '../support/testPlanner';
import { expectBadge, holdBack, watchBadge } from './support/browser';
import {
  button,
  checkbox,
  dialog,
  expect,
  field,
  link,
  openApp,
  test,
  text,
} from './support/fixtures';

test('a tap is not lost when the swipes arrive in the middle of it', async ({ page }) => {
  const letIn = await holdBack(page, '**/gestureParts-*.js');
  await openApp(page, '/inbox', (planner) => addTask(planner, 'Read', { date: null }));
  await checkbox(page, 'Read').hover();
  await page.mouse.down();
  const script = page.locator('script[src*=gestureParts]');
  await expect(script).toHaveCount(1);
  letIn();
  // A chunk's script is removed once it has run.
  await expect(script).toHaveCount(0);
  await page.clock.runFor(200);
  await page.mouse.up();
  await expect(checkbox(page, 'Read')).toBeChecked();
});

test('chunks that cannot be fetched cost no screen and no text, and come when they can', async ({
  page,
  consoleErrors,
}) => {
  await watchBadge(page);
  await page.route(/(gestureParts|listParts|ToastBanner|startServices|Inbox)-/, (route) =>
    route.abort(),
  );
  await openApp(page, '/', (planner) => addTask(planner, 'Read'));
  await button(page, 'Add to Study').click();
  await expect(page.getByRole('alert')).toContainText('could not be loaded');
  await button(page, 'Dismiss').click();

  await button(page, 'New task').click();
  await field(page, 'Title').fill('Half typed');
  await button(page, /^Date:/).click();
  await button(dialog(page, 'Date'), 'Close').click();
  await button(page, 'Save').click();
  await expect(checkbox(page, 'Half typed')).toBeVisible();

  await link(page, 'Inbox').click();
  await expect(button(page, 'Go to Today')).toBeVisible();
  await page.unrouteAll();
  await page.clock.fastForward(3000);
  await expect(text(page, 'Inbox is empty')).toBeVisible();
  await expectBadge(page, 2);
  expect(consoleErrors.splice(0).filter((error) => !error.includes('ERR_FAILED'))).toEqual([]);
});
