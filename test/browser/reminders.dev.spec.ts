import { addGoal } from '../support/testPlanner';
import {
  button,
  expect,
  field,
  heading,
  inDevPanel,
  openApp,
  radio,
  test,
  text,
} from './support/fixtures';

test('acceptance 8: Reminder permission', async ({ page }) => {
  await openApp(page, '/', addGoal);
  await inDevPanel(page, (panel) => radio(panel, 'Denied').click());
  await button(page, 'New task').click();
  await field(page, 'Title').fill('Read');
  await field(page, 'Reminder').fill('18:00');
  await button(page, 'Save').click();
  await expect(text(page, 'Notifications are off – enable in Settings')).toBeVisible();
  await expect(button(page, 'Read Reminder at 18:00')).toBeVisible();

  await inDevPanel(page, async (panel) => {
    await page.clock.fastForward('01:00');
    await expect(heading(panel, 'Notifications: 0 scheduled')).toBeVisible();
    await radio(panel, 'Allowed').click();
    await expect(text(panel, '2027-01-08 18:00 Read')).toBeVisible();
  });
});
