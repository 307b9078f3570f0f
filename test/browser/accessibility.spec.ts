import AxeBuilder from '@axe-core/playwright';

import { GOAL_COLORS } from '@Constants/goalColors';
import { createDDay } from '@Store/actions/dDays';
import { changeSettings } from '@Store/actions/settings';

import { addGoal, addRoutine, addTask } from '../support/testPlanner';
import { addSampleMonth, button, DESKTOP, expect, openApp, PHONE, test } from './support/fixtures';
import { prepareTour, visit } from './support/tour';

test.use({ reducedMotion: 'reduce' });
test.setTimeout(180_000);

const violations = async (page, place) => {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  return (await axe.analyze()).violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${place}: ${id} ${any[0]?.message} ${html}`),
  );
};

for (const theme of ['dark', 'light']) {
  for (const viewport of [PHONE, DESKTOP]) {
    test(`every screen passes axe and calls no other origin: ${theme}, ${viewport.width} wide`, async ({
      page,
      context,
      baseURL,
    }) => {
      const origins = new Set();
      context.on('request', (request) => origins.add(new URL(request.url()).origin));
      await page.setViewportSize(viewport);
      const addresses = await openApp(page, '/', async (planner) => {
        await addSampleMonth(planner);
        await changeSettings(planner, { theme });
        return prepareTour(planner);
      });

      await button(page, 'Day menu').click();
      await button(page, 'Go to a date').click();
      const found = await violations(page, 'date picker');
      await page.keyboard.press('Escape');
      await page.mouse.move(0, 0);
      for (const address of addresses) {
        await visit(page, address);
        await expect(page).toHaveTitle(/. – Dayrondo$/);
        found.push(...(await violations(page, address)));
      }
      expect(found).toEqual([]);
      expect([...origins]).toEqual([baseURL]);
    });
  }
}

const addLongestNames = async (planner) => {
  const longest = (start, length) => `${start} `.padEnd(length, 'Wordy words ').trim();
  for (const color of GOAL_COLORS) {
    const { id: goalId } = await addGoal(planner, color.padEnd(30, 'W'), color);
    for (let count = 0; count < 5; count++) {
      await addTask(planner, longest(count, 100), { goalId, reminderAt: '2027-01-08T18:00' });
    }
  }
  await addTask(planner, 'W'.repeat(100), { date: null });
  await addRoutine(planner, longest('Run', 100), { weekdays: [1, 2, 4, 6, 7] });
  for (const targetDate of ['2027-01-20', '2031-01-01', '2020-01-01']) {
    await createDDay(planner, { title: longest('Exam', 40), targetDate, pinned: true });
  }
};

/** Text and controls that reach past the window's sides, or past a box that clips them. */
const cutOff = () =>
  [...document.querySelectorAll('#root [dir=auto], #root [tabindex="0"], #root input')]
    .filter((element) => element.checkVisibility({ opacityProperty: true }))
    // The timer bar is one slim line, so it shortens a long title on purpose.
    .filter((element) => !element.closest('[aria-label^="Timer running"]'))
    .filter((element) => {
      const box = element.getBoundingClientRect();
      const clipsItself =
        !element.matches('input, textarea') && getComputedStyle(element).overflowX !== 'visible';
      if (clipsItself && element.scrollWidth > element.clientWidth + 1) return true;
      for (let outer = element.parentElement; outer; outer = outer.parentElement) {
        const edge = outer.getBoundingClientRect();
        const isOutside = box.left < edge.left - 12 || box.right > edge.right + 12;
        if (getComputedStyle(outer).overflowX === 'auto') return false;
        if (isOutside && getComputedStyle(outer).overflowX === 'hidden') return true;
      }
      return false;
    })
    .map((element) => element.ariaLabel ?? element.textContent);

for (const textSize of ['100%', '200%']) {
  test(`nothing is cut off at 320 wide with the longest names and text at ${textSize}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    const addresses = await openApp(page, '/', async (planner) => {
      await addLongestNames(planner);
      return prepareTour(planner);
    });
    await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
    const found = [];
    for (const address of addresses) {
      await visit(page, address);
      found.push(...(await page.evaluate(cutOff)).map((name) => `${address}: ${name}`));
    }
    expect(found).toEqual([]);
  });
}

test.describe('on a device with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('times follow it', async ({ page }) => {
    await openApp(page, '/', (planner) =>
      addTask(planner, 'Read', { reminderAt: '2027-01-08T19:05' }),
    );
    await expect(button(page, 'Read Reminder at 7:05 PM')).toBeVisible();
  });
});
