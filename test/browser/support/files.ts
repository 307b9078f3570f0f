import { mkdir, readFile, writeFile } from 'node:fs/promises';

import { button } from './fixtures';

export const download = async (page, trigger) => {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, trigger).click()]);
  return { name: file.suggestedFilename(), contents: await readFile(await file.path(), 'utf8') };
};

export const chooseFile = async (page, { name, contents }) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose file').click(),
  ]);
  // From disk: Playwright would decode a buffer inside the page, and freeze it.
  const folder = `test-results/chosen-${process.pid}`;
  await mkdir(folder, { recursive: true });
  await writeFile(`${folder}/${name}`, Buffer.from(contents));
  await chooser.setFiles(`${folder}/${name}`);
};
