import { createDDay } from '@Store/actions/dDays';

import { addGoal } from '../support/testPlanner';
import { button, expect, field, openApp, test, text } from './support/fixtures';

test('the three nearest pinned D-Days lead Today, and count on past midnight', async ({ page }) => {
  await openApp(page, '/', async (planner) => {
    await addGoal(planner);
    const dates = { 'New flat': '2027-01-05', Trip: '2027-03-01', Birthday: '2027-01-09' };
    for (const [title, targetDate] of Object.entries(dates)) {
      await createDDay(planner, { title, targetDate, pinned: true });
    }
  });
  const shown = button(page, /^D[-+]/);
  await button(page, 'D+3 New flat').click();
  await button(page, 'New D-Day').click();
  await field(page, 'Title').fill('Final exam');
  await button(page, /^Target date/).click();
  await button(page, 'Wednesday, 20 January').click();
  await button(page, 'Save').click();

  await button(page, /^D-12 Final exam/).click();
  await button(page, 'Delete').click();
  await expect(shown).toHaveCount(3);
  await button(page, 'Undo').click();
  await expect(shown).toHaveCount(4);
  await expect(page).toHaveURL('/d-days');
  await page.goBack();
  await expect(shown).toHaveText([/Birthday/, /Final exam/, /Trip/]);
  await expect(button(page, 'D-12 Final exam')).toBeVisible();

  await page.clock.fastForward('15:00:00');
  await expect(text(page, 'Saturday, 9 January')).toBeVisible();
  await expect(button(page, 'D-Day Birthday')).toBeVisible();
  await button(page, 'D-11 Final exam').click();
  await page.getByRole('switch', { name: 'Pin Trip' }).click();
  await page.goBack();
  await expect(shown).toHaveText([/Birthday/, /Final exam/, /New flat/]);
});
