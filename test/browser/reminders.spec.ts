import { addTask } from '../support/testPlanner';
import { button, checkbox, expect, heading, openApp, test } from './support/fixtures';

/** Chromium shows them as usual; this only notes each one. */
const watchNotifications = async (context) => {
  const shown = [];
  await context.grantPermissions(['notifications']);
  await context.exposeBinding('noteShown', ({ page }, title) => shown.push({ page, title }));
  await context.addInitScript(() => {
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.lastShown = this;
        window.noteShown(title);
      }
    };
  });
  return shown;
};

/** A window writes its list down on being left. */
const expectPending = (page, count) =>
  page.waitForFunction((expected) => {
    dispatchEvent(new Event('pagehide'));
    return JSON.parse(sessionStorage.getItem('pending-reminders'))?.length === expected;
  }, count);

test('a reminder rings once among several windows, reloads and a sleep', async ({
  page,
  context,
}) => {
  const shown = await watchNotifications(context);
  const titles = () => shown.map(({ title }) => title);
  await openApp(page, '/', async (planner) => {
    await addTask(planner, 'Call', { reminderAt: '2027-01-08T09:30' });
    await addTask(planner, 'Ticked', { reminderAt: '2027-01-08T10:00' });
    await addTask(planner, 'Overslept', { reminderAt: '2027-01-08T11:00' });
    await addTask(planner, 'Far off', { date: '2027-06-01', reminderAt: '2027-06-01T09:00' });
  });
  const second = await context.newPage();
  await openApp(second, '/settings');
  await expect(button(second, 'Notifications On while Dayrondo is open')).toBeVisible();
  await checkbox(page, 'Ticked').click();
  for (const window of [page, second]) await expectPending(window, 3);

  await context.clock.fastForward('30:00');
  await expect.poll(titles).toEqual(['Call']);
  await shown[0].page.evaluate(() => window.lastShown.dispatchEvent(new Event('click')));
  await expect(heading(shown[0].page, 'Call')).toBeVisible();

  await second.close();
  await context.clock.fastForward('03:00:00');
  await openApp(page);
  await expect(async () => {
    await context.clock.fastForward('00:05');
    expect(titles()).toEqual(['Call', 'Overslept']);
  }).toPass();
  await expectPending(page, 1);
});
