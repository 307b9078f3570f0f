/** The picker can't be driven, so it answers with a real handle to the origin's private directory. */
export const answerFolderPicker = (context) =>
  context.addInitScript(() => {
    window.showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle('cloud', { create: true });
  });

/** Throws if a file changes while it is read, which `toPass` tries again and `expect.poll` does not. */
export const filesInFolder = (page) =>
  page.evaluate(async () => {
    const files = {};
    for await (const [name, handle] of await window.showDirectoryPicker()) {
      if (name.endsWith('.json')) files[name] = await (await handle.getFile()).text();
    }
    return files;
  });

export const fillFolder = (page, files) =>
  page.evaluate(async (entries) => {
    const folder = await window.showDirectoryPicker();
    for (const [name, contents] of entries) {
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await stream.write(contents);
      await stream.close();
    }
  }, Object.entries(files));

/** Does what a folder's own sync program would. */
export const copyFolder = async (from, to) => fillFolder(to, await filesInFolder(from));
