import { readFile } from 'node:fs/promises';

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
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(contents) });
};
