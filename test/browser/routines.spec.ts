import { changeSettings } from '@Store/actions/settings';
import { setTaskDone } from '@Store/actions/tasks';

import { addGoal, addRoutine, tasksOn } from '../support/testPlanner';
import { button, checkbox, expect, field, openApp, radio, test, text } from './support/fixtures';

const expectRingsOn = async (page, month, days) => {
  await openApp(page, `/calendar?day=${month}-01`);
  await expect(button(page, /; Study, /)).toHaveCount(days.length);
  for (const day of days) await expect(button(page, `${day}; Study, 0 of 1 done`)).toBeVisible();
};

test('acceptance 5: Routine generation', async ({ page }) => {
  await openApp(page, '/routines', addGoal);
  await button(page, 'New routine').click();
  await field(page, 'Title').fill('Seminar');
  await radio(page, 'Chosen weekdays').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Choose at least one weekday')).toBeVisible();
  await checkbox(page, 'Wednesday').click();
  await checkbox(page, 'Monday').click();
  await button(page, /^Start date/).click();
  await button(page, 'Monday, 11 January').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Study Next: Mon 11 Jan Seminar Every Mon, Wed')).toBeVisible();
  await expect(page).toHaveURL('/routines');

  const january = [11, 18, 25].flatMap((day) => [
    `Monday, ${day} January`,
    `Wednesday, ${day + 2} January`,
  ]);
  await expectRingsOn(page, '2027-01', january);
  await expectRingsOn(page, '2027-02', ['Monday, 1 February', 'Wednesday, 3 February']);
});

test('a routine is given an end, deleted and brought back', async ({ page }) => {
  await openApp(page, '/routines', async (planner) => {
    await changeSettings(planner, { weekStart: 'sun' });
    await addRoutine(planner, 'Long run', { weekdays: [6, 7] });
    await addRoutine(planner, 'Stretch');
    await setTaskDone(planner, (await tasksOn(planner))[0], true);
  });
  await expect(button(page, 'Study Next: Tomorrow Stretch Every day')).toBeVisible();
  await button(page, /Long run Weekends/).click();
  await expect(page.getByRole('checkbox').first()).toHaveText('Sun');
  await button(page, /^End date/).click();
  await button(page, 'Thursday, 7 January').click();
  await button(page, 'Save').click();
  await expect(text(page, 'The end date can’t be before the start date')).toBeVisible();
  await button(page, /^End date/).click();
  await button(page, 'Sunday, 24 January').click();
  await button(page, 'Save').click();

  const row = button(page, /Weekends until Sun 24 Jan/);
  await row.click();
  await button(page, 'Delete').click();
  await expect(button(page, /Stretch/)).toBeVisible();
  await expect(row).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(row).toBeVisible();
});
