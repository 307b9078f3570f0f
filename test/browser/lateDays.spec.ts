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
  test(`Day starts at, and Leave as missed, at ${width} width`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await page.clock.setSystemTime(new Date('2027-01-09T01:00Z'));
    await openApp(page, '/settings', async (planner) => {
      planner.device.clock.set('2027-01-05T09:00');
      await addRoutine(planner, 'Stretch', { startDate: '2027-01-05', endDate: '2027-01-07' });
      for (const title of ['Read', 'Write', 'Call'])
        await addTask(planner, title, { date: '2027-01-07' });
      await addTask(planner, 'Revise', { date: '2027-01-08' });
    });

    await test.step('the small hours stay on the day before', async () => {
      await button(page, /^Day starts at/).press('Enter');
      await radio(page, '04:00').click();
      await expect(button(page, 'Day starts at 04:00')).toBeVisible();
      await openApp(page);
      await expect(checkbox(page, 'Revise')).toBeVisible();
      await button(page, 'Add to Study').click();
      await field(page, 'New task in Study').fill('Sleep 2am');
      await expect(button(page, 'Dismiss Today, 02:00')).toBeVisible();
    });

    await test.step('one task, the routine tasks, then all are left as missed', async () => {
      await button(page, '6 unfinished from earlier').click();
      await button(page, 'Leave as missed: Read').click();
      await expect(button(page, '5 unfinished from earlier')).toBeVisible();
      await button(page, /^Leave routine tasks as missed/).click();
      await expect(button(page, '2 unfinished from earlier')).toBeVisible();
      await button(page, /^Leave all as missed/).click();
      await expect(button(page, /unfinished from earlier/)).toHaveCount(0);
    });

    await test.step('the day turns at that hour, and the missed tasks still rest', async () => {
      await page.clock.fastForward('03:01:00');
      await expect(button(page, '1 unfinished from earlier')).toHaveAttribute(
        'aria-expanded',
        'false',
      );
      await expect(checkbox(page, 'Revise')).toHaveCount(0);
      await button(page, /^Thursday, 7 January/)
        .first()
        .click();
      await expect(text(page, 'Missed')).toHaveCount(4);
      await expect(ring(page, 'Study, 0 of 4 done').first()).toBeVisible();
    });
  });
}
