import { addTask } from '../support/testPlanner';
import { button, checkbox, dialog, expect, heading, openApp, test } from './support/fixtures';
import { answerFolderPicker, copyFolder, filesInFolder } from './support/folder';

const connect = async (page, prepare) => {
  await answerFolderPicker(page.context());
  await openApp(page, '/settings/sync', prepare);
  await button(page, /^Choose folder/).click();
  await expect(heading(page, 'Synced just now')).toBeVisible();
};

test('two desktops sync through a directory, and disconnecting keeps the records', async ({
  page,
  otherDevice,
}) => {
  await Promise.all([connect(page, (planner) => addTask(planner, 'Read')), connect(otherDevice)]);
  await copyFolder(page, otherDevice);
  await openApp(otherDevice, '/');
  await checkbox(otherDevice, 'Read').check();
  await expect(async () => {
    expect(Object.values(await filesInFolder(otherDevice)).join()).toContain('"done":true');
  }).toPass({ timeout: 10_000 });

  await page.clock.fastForward('02:00');
  await expect(heading(page, /^Synced [12] min ago/)).toBeVisible();
  await copyFolder(otherDevice, page);
  await button(page, 'Sync now').click();
  await expect(heading(page, 'Synced just now')).toBeVisible();
  await button(page, 'Disconnect').click();
  await button(dialog(page, 'Disconnect Synced folder?'), 'Disconnect').click();
  await expect(heading(page, 'Sync is off')).toBeVisible();
  await openApp(page, '/');
  await expect(checkbox(page, 'Read')).toBeChecked();
});

test('a lapsed permission takes one click, and a wiped folder is asked about', async ({ page }) => {
  await connect(page, (planner) => addTask(planner, 'Read'));
  await page.evaluate(async () => {
    const folder = await window.showDirectoryPicker();
    for (const name of await Array.fromAsync(folder.keys())) await folder.removeEntry(name);
  });
  await page.addInitScript(() => {
    let permission = 'prompt';
    FileSystemHandle.prototype.queryPermission = async () => permission;
    FileSystemHandle.prototype.requestPermission = async () => (permission = 'granted');
  });
  await openApp(page, '/');
  await button(page, 'Reconnect').click();
  await button(page, 'Settings').click();
  await button(page, 'Sync Is this your folder?').click();
  expect(await filesInFolder(page)).toEqual({});
  await button(page, 'Merge with this folder').click();
  await expect(heading(page, 'Synced just now')).toBeVisible();
  expect(Object.values(await filesInFolder(page)).join()).toContain('"title":"Read"');
});
