import { addTask } from '../support/testPlanner';
import { button, checkbox, expect, field, heading, openApp, test, text } from './support/fixtures';
import { answerFolderPicker, filesInFolder } from './support/folder';

test('two windows edit different fields of one task and lose neither', async ({
  page,
  context,
}) => {
  const task = await openApp(page, '/', (planner) => addTask(planner, 'Read'));
  const other = await context.newPage();
  for (const window of [page, other]) {
    await openApp(window, `/task/${task.id}`);
    await button(window, 'Edit task').click();
  }
  await field(page, 'Title').fill('Read twice');
  await field(other, 'Memo').fill('Page 40');
  await Promise.all([button(page, 'Save').click(), button(other, 'Save').click()]);
  for (const window of [page, other]) {
    await expect(heading(window, 'Read twice')).toBeVisible();
    await expect(text(window, 'Page 40')).toBeVisible();
  }
});

test('two windows share one connection and send a change once', async ({ page, context }) => {
  await answerFolderPicker(context);
  await openApp(page, '/', (planner) => addTask(planner, 'Read'));
  const other = await context.newPage();
  await openApp(other, '/settings/sync');
  await button(other, /^Choose folder/).click();
  await expect(heading(other, 'Synced just now')).toBeVisible();

  await checkbox(page, 'Read').check();
  const filesWithTick = async () =>
    Object.values(await filesInFolder(page)).filter((file) => file.includes('"done":true'));
  await expect(async () => expect(await filesWithTick()).toHaveLength(1)).toPass({
    timeout: 10_000,
  });
  await button(other, 'Sync now').click();
  await expect(text(other, 'Synced folder · No changes waiting')).toBeVisible();
  await button(page, 'Settings').click();
  await expect(button(page, 'Sync Synced just now')).toBeVisible();
  expect(await filesWithTick()).toHaveLength(1);
});
