import { addTask } from '../support/testPlanner';
import { button, DESKTOP, expect, openApp, ring, test, text } from './support/fixtures';

/** Takes the place of the browser's model. Each prompt waits in `prompts` for the test to settle it. */
const offerModel = (page, availability) =>
  page.addInitScript((state) => {
    window.prompts = [];
    const prompt = (input) =>
      new Promise((resolve, reject) => window.prompts.push({ input, resolve, reject }));
    window.LanguageModel = {
      availability: async () => state,
      create: async () => ({ prompt, destroy: () => undefined }),
    };
  }, availability);

const asked = (page, count) => page.waitForFunction((wanted) => window.prompts[wanted - 1], count);

const settle = async (page, number, how, value) =>
  (await asked(page, number)).evaluate((prompt, call) => prompt[call.how](call.value), {
    how,
    value,
  });

const oneTask = (planner) => addTask(planner, 'Private title');

test('acceptance 12: AI availability', async ({ page }) => {
  await openApp(page, '/stats', oneTask);
  await expect(ring(page, 'Completion rate, 0%')).toBeVisible();
  await expect(button(page, 'AI report')).toHaveCount(0);

  await offerModel(page, 'downloadable');
  await openApp(page, '/stats/report/2027-01');
  await expect(text(page, 'No AI report on this device')).toBeVisible();
});

test('the report is written, copied and regenerated, and can be retried', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await offerModel(page, 'available');
  await openApp(page, '/stats', oneTask);
  await button(page, 'AI report').click();
  await expect(text(page, 'Writing your report…')).toBeVisible();
  await expect(button(page, 'Copy')).toBeDisabled();
  await settle(page, 1, 'resolve', 'A <b>quiet</b> start.\n');
  await expect(text(page, 'A <b>quiet</b> start.')).toBeVisible();
  const input = await page.evaluate(() => window.prompts[0].input);
  expect(JSON.parse(input)).toMatchObject({ tasksPlanned: 1, goals: [{ name: 'Study' }] });
  expect(input).not.toContain('Private');

  await button(page, 'Copy').click();
  await expect(text(page, 'Report copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('A <b>quiet</b> start.');

  await page.setViewportSize(DESKTOP);
  await expect(ring(page, 'Completion rate, 0%')).toBeVisible();
  const failure = text(page, 'Report could not be generated');
  await button(page, 'Regenerate').click();
  await asked(page, 2);
  await button(page, 'Regenerate').click();
  await settle(page, 3, 'reject', 'Busy');
  await settle(page, 2, 'resolve', 'An answer that was overtaken.');
  await expect(failure).toBeVisible();

  await button(page, 'Retry').click();
  await asked(page, 4);
  await expect(failure).toHaveCount(0);
  await page.clock.fastForward('00:45');
  await expect(failure).toBeVisible();

  await button(page, 'Retry').click();
  await settle(page, 5, 'resolve', 'A fresh look.');
  await expect(text(page, 'A fresh look.')).toBeVisible();
});
