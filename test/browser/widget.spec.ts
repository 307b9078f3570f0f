import { createDDay } from '@Store/actions/dDays';

import { addTask } from '../support/testPlanner';
import { expectBadge, watchBadge } from './support/browser';
import { button, checkbox, expect, heading, openApp, test, text } from './support/fixtures';

const planTwoDays = async (planner) => {
  for (const title of ['Read', 'Write', 'Run']) await addTask(planner, title);
  await addTask(planner, 'Pack', { date: '2027-01-09' });
  await createDDay(planner, { title: 'Exam', targetDate: '2027-01-20', pinned: true });
};

test('the compact window and the badge follow the app', async ({ page, context }) => {
  await watchBadge(page);
  await openApp(page, '/', planTwoDays);
  await expectBadge(page, 3);

  await button(page, 'Settings').click();
  const [widget] = await Promise.all([page.waitForEvent('popup'), button(page, /^Widget/).click()]);
  await expect(text(widget, 'D-12 Exam')).toBeVisible();
  await button(page, /^Widget/).click();
  await button(widget, 'Open Dayrondo').click();
  await expect(page).toHaveURL('/settings');
  expect(context.pages()).toHaveLength(2);
  await button(page, 'Back').click();

  await checkbox(widget, 'Read').dblclick();
  await expect(checkbox(widget)).toHaveCount(2);
  await expect(checkbox(page, 'Read')).toBeChecked();
  await expectBadge(page, 2);
  await button(widget, 'Undo').click();
  await expect(checkbox(page, 'Read')).not.toBeChecked();

  for (const title of ['Read', 'Write', 'Run']) await checkbox(page, title).click();
  await expect(text(widget, 'All done')).toBeVisible();
  await expectBadge(page, 0);
});

test('the compact window opens by its address, turns the day and opens the app', async ({
  page,
}) => {
  await openApp(page, '/widget', planTwoDays);
  await expect(checkbox(page)).toHaveCount(3);
  await page.clock.fastForward('15:00:00');
  await expect(heading(page, 'Sat 9 Jan')).toBeVisible();
  await expect(text(page, 'D-11 Exam')).toBeVisible();
  await checkbox(page, 'Pack').press('Space');
  await expect(text(page, 'All done')).toBeVisible();

  const [app] = await Promise.all([
    page.waitForEvent('popup'),
    button(page, 'Open Dayrondo').click(),
  ]);
  await expect(app).toHaveURL('/');
});
