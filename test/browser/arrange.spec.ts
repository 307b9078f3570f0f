import { addGoal, addRoutine, addTask } from '../support/testPlanner';
import { holdBack } from './support/browser';
import {
  button,
  checkbox,
  DESKTOP,
  dialog,
  drag,
  expect,
  openApp,
  PHONE,
  ring,
  test,
  text,
} from './support/fixtures';

const OFTEN = { intervals: [20] };
const LONG_PRESS_MS = 500;

const titles = (page) =>
  page.getByRole('checkbox').evaluateAll((boxes) => boxes.map((box) => box.ariaLabel));

const expectOrder = (page, order) =>
  expect.poll(async () => (await titles(page)).join(''), OFTEN).toMatch(order);

/** Dragging arrives in the same chunk as the row's menu button. */
const untilArrangeable = async (page, title) => {
  await button(page, title).hover();
  await expect(button(page, `Options for ${title}`)).toBeVisible();
};

for (const [width, viewport] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test(`dragging and the task's menu at ${width} width`, async ({ page }) => {
    const letPartsIn = await holdBack(page, '**/{list,gesture}Parts-*.js');
    await page.setViewportSize(viewport);
    await openApp(page, '/', async (planner) => {
      await addRoutine(planner, 'R');
      for (const title of 'ABCDE') await addTask(planner, title);
      await addGoal(planner, 'Home', 'pink');
    });
    await checkbox(page, 'E').focus();
    letPartsIn();
    await untilArrangeable(page, 'B');
    await expect(checkbox(page, 'E')).toBeFocused();

    await drag(page, button(page, 'B'), { y: -90 });
    await expectOrder(page, 'BRACDE');
    await expect(page).toHaveURL('/');
    await button(page, 'B').hover();
    const grip = page.getByTestId('task-grip').first();
    await drag(page, width === 'desktop' ? grip : button(page, 'B'), { y: 45 });
    await expectOrder(page, 'RBACDE');

    await button(page, 'E').focus();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await expect(button(page, 'Move up')).toBeVisible();
    await expect(button(page, 'Move down')).toHaveCount(0);
    await button(page, 'Move up').press('Enter');
    await expectOrder(page, 'RBACED');
    await expect(button(page, 'Options for E')).toBeFocused();
    await page.reload();
    await expectOrder(page, 'RBACED');

    const choose = async (title, ...entries) => {
      await button(page, title).first().click({ button: 'right' });
      for (const entry of entries) await button(dialog(page, title), entry).click();
    };
    await choose('B', 'Move down');
    await expectOrder(page, 'RABCED');
    await choose('A', 'Move to tomorrow');
    await expect(text(page, 'Moved to Sat 9 Jan')).toBeVisible();
    await choose('B', 'Move to another date', 'Wednesday, 20 January');
    await expect(text(page, 'Moved to Wed 20 Jan')).toBeVisible();
    await choose('C', 'Move to Inbox');
    await expect(text(page, 'Moved to Inbox')).toBeVisible();
    await choose('D', 'Move to another goal', 'Home');
    await expect(ring(page.getByRole('main'), 'Home, 0 of 1 done').first()).toBeVisible();
    await choose('E', 'Duplicate');
    await expectOrder(page, /^REED$/);
    await choose('D', 'Delete');
    await expectOrder(page, /^REE$/);
  });
}

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a held row drags or opens its menu, and a swipe scrolls', async ({ page, context }) => {
    await openApp(page, '/', async (planner) => {
      for (const title of 'ABCDEFGHIJKLMNOPQRST') await addTask(planner, title);
    });
    await untilArrangeable(page, 'A');
    const devTools = await context.newCDPSession(page);
    const touch = (type, y) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 150, y }] : [] });
    const topOf = async (title) => (await checkbox(page, title).boundingBox()).y;
    const slide = async (title, distance, { isHeld }) => {
      const y = (await topOf(title)) + 22;
      await touch('touchStart', y);
      if (isHeld) {
        // The long press is timed from the end of a shorter timer, and a jump fires each only once.
        await page.clock.fastForward(LONG_PRESS_MS);
        await page.clock.fastForward(LONG_PRESS_MS);
        await expect(page.getByTestId('lifted-row')).toBeVisible();
      }
      for (const step of distance ? [1, 2, 3, 4] : [])
        await touch('touchMove', y + (distance * step) / 4);
    };

    const firstPlace = await topOf('A');
    await slide('C', -90, { isHeld: true });
    await touch('touchEnd');
    await expectOrder(page, /^CABD/);
    // The row is put down only after the new order is stored.
    await expect(page.getByTestId('lifted-row')).toHaveCount(0);
    expect(await topOf('C')).toBe(firstPlace);

    await slide('A', 0, { isHeld: true });
    await touch('touchEnd');
    await button(dialog(page, 'A'), 'Move up').tap();
    await expectOrder(page, /^ACBD/);

    await slide('F', -100, { isHeld: false });
    await expect.poll(() => topOf('A'), OFTEN).toBeLessThan(firstPlace - 50);
    await touch('touchCancel');
    await expectOrder(page, /^ACBDEFG/);

    await slide('D', 760 - (await topOf('D')), { isHeld: true });
    await expect.poll(() => topOf('T'), OFTEN).toBeLessThan(730);
    await touch('touchEnd');
    await expectOrder(page, /STD$/);
  });
});
