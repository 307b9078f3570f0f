import { addTask } from '../support/testPlanner';
import { button, checkbox, expect, field, openApp, test, text } from './support/fixtures';

const overwrite = (planner, key, words, shelves = []) =>
  planner.device.storage.transact([], () => [{ key, text: words, shelves }]);

test('a full storage is reported, and loses nothing that was typed', async ({ page }) => {
  await openApp(page, '/', (planner) => addTask(planner, 'Read'));
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (row) {
      if (!window.hasRoom) throw new DOMException('Full', 'QuotaExceededError');
      return put.call(this, row);
    };
  });
  await checkbox(page, 'Read').click();
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await expect(checkbox(page, 'Read')).not.toBeChecked();
  await button(page, 'Dismiss').click();

  await button(page, 'New task').click();
  await field(page, 'Title').fill('Essay');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await page.evaluate(() => (window.hasRoom = true));
  await button(page, 'Save').click();
  await expect(checkbox(page, 'Essay')).toBeVisible();
});

test('an unreadable record is set aside and the rest opens', async ({ page }) => {
  await openApp(page, '/', async (planner) => {
    await addTask(planner, 'Fine');
    await overwrite(planner, 'task/broken', '{"rec', ['month:2027-01']);
  });
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Fine');
  await openApp(page, '/settings');
  await expect(page.getByRole('alert')).toContainText('1 stored record could not be read');
});

test('a store from a newer version gets a message', async ({ page }) => {
  await openApp(page, '/', (planner) => overwrite(planner, '@format', '2'));
  await expect(text(page, 'Update Dayrondo to continue')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
});
