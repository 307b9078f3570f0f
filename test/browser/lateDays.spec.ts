import { addRoutine, addTask } from '../support/testPlanner';
import {
  button,
  checkbox,
  DESKTOP,
  expect,
  field,
  openApp,
  PHONE,
  radio,
  ring,
  test,
  text,
} from './support/fixtures';

for (const [width, viewport] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test.describe(`at ${width} width`, () => {
    test.use({ viewport });

    test('Leave as missed: one task, routine tasks, then all', async ({ page }) => {
      await openApp(page, '/', async (planner) => {
        planner.device.clock.set('2027-01-05T09:00');
        await addRoutine(planner, 'Stretch', { startDate: '2027-01-05' });
        for (const title of ['Read', 'Write', 'Call'])
          await addTask(planner, title, { date: '2027-01-07' });
      });
      await button(page, '6 unfinished from earlier').click();
      await button(page, 'Leave as missed: Read').click();
      await expect(button(page, '5 unfinished from earlier')).toBeVisible();
      await button(page, /^Leave routine tasks as missed/).click();
      await expect(button(page, '2 unfinished from earlier')).toBeVisible();
      await button(page, /^Leave all as missed/).click();
      await expect(button(page, /unfinished from earlier/)).toHaveCount(0);

      await button(page, /^Thursday, 7 January/)
        .first()
        .click();
      await expect(text(page, 'Missed')).toHaveCount(4);
      await expect(ring(page, 'Study, 0 of 4 done').first()).toBeVisible();
    });

    test('Day starts at keeps the small hours on the day before', async ({ page }) => {
      await page.clock.setSystemTime(new Date('2027-01-09T01:00Z'));
      await openApp(page, '/settings', (planner) => addTask(planner, 'Read'));
      await button(page, /^Day starts at/).press('Enter');
      await radio(page, '04:00').click();
      await expect(button(page, 'Day starts at 04:00')).toBeVisible();

      await openApp(page);
      await expect(checkbox(page, 'Read')).toBeVisible();
      await button(page, 'Add to Study').click();
      await field(page, 'New task in Study').fill('Sleep 2am');
      await expect(button(page, 'Dismiss Today, 02:00')).toBeVisible();

      await page.clock.fastForward('03:01:00');
      await expect(button(page, '1 unfinished from earlier')).toBeVisible();
      await expect(checkbox(page, 'Read')).toHaveCount(0);
    });
  });
}
