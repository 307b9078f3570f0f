import { addGoal, addTask } from '../support/testPlanner';
import { enterWhileComposing, holdBack } from './support/browser';
import {
  button,
  checkbox,
  DESKTOP,
  expect,
  field,
  openApp,
  PHONE,
  ring,
  test,
  text,
} from './support/fixtures';

const asksBeforeClosing = (page) =>
  page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));

for (const [width, viewport, other] of [
  ['phone', PHONE, DESKTOP],
  ['desktop', DESKTOP, PHONE],
]) {
  test(`quick add at ${width} width`, async ({ page }) => {
    const letParserIn = await holdBack(page, '**/dateParsers-*.js');
    await page.setViewportSize(viewport);
    await openApp(page, '/calendar', async (planner) => {
      await addTask(planner, 'Read');
      await addGoal(planner, 'Home', 'pink');
    });
    const line = field(page, 'New task in Home');
    await button(page, 'Add to Home').click();
    await expect(line).toBeFocused();

    await page.keyboard.type('Call May\n\nCook 7pm\nSweep\n');
    expect(await asksBeforeClosing(page)).toBe(true);
    await page.keyboard.type('Half');
    letParserIn();
    await expect(ring(page, 'Home, 0 of 3 done')).toBeVisible();
    await expect(checkbox(page, 'Call May')).toBeVisible();
    await expect(button(page, /^Cook Reminder at 19:00/)).toBeVisible();
    await expect(line).toBeFocused();
    expect(await asksBeforeClosing(page)).toBe(true);

    for (const size of [other, { ...viewport, height: 480 }]) {
      await page.setViewportSize(size);
      await expect(page.getByRole('link', { name: 'Search' })).toHaveCount(
        Number(size.width > 900),
      );
      await expect(line).toHaveValue('Half');
      const foot = size.height - (size.width > 900 ? 0 : 90);
      await expect
        .poll(() => line.evaluate((input) => input.getBoundingClientRect().bottom))
        .toBeLessThan(foot);
    }

    await line.fill('Watch Freaky Friday');
    await button(page, 'Dismiss Today').click();
    await page.keyboard.press('Enter');
    await expect(checkbox(page, 'Watch Freaky Friday')).toBeVisible();

    const finishComposing = await enterWhileComposing(page, '수학');
    await expect(line).toHaveValue('수학');
    await finishComposing('수학');
    await page.keyboard.press('Enter');
    await expect(checkbox(page, '수학')).toHaveCount(1);
    await expect(line).toBeInViewport({ ratio: 1 });

    await line.fill('x'.repeat(101));
    await page.keyboard.press('Enter');
    await expect(text(page, 'Title can be at most 100 characters; this is 101')).toBeVisible();
    await expect(line).toHaveValue('x'.repeat(101));

    await line.fill('Laundry tomorrow');
    await page.keyboard.press('Enter');
    await expect(text(page, 'Added to Sat 9 Jan')).toBeVisible();
    expect(await asksBeforeClosing(page)).toBe(false);
    await page.keyboard.press('Escape');
    await expect(button(page, 'Add to Home')).toBeFocused();
    await expect(ring(page, 'Home, 0 of 5 done')).toBeVisible();
  });
}
