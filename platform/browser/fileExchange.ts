import { MINUTE_MS } from '@Constants/durations';
import type { FileExchange, FileType, PickedFile } from '@Types/fileExchange';
import { forEachPaced } from '@Utils/pacing';

const EXTENSIONS: Record<FileType, string> = {
  'text/csv': '.csv,.tsv,.txt',
  'application/json': '.json',
};

const asPicked = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  bytes: async () => new Uint8Array(await file.arrayBuffer()),
});

export const createBrowserFileExchange = (): FileExchange => ({
  handOver: async ({ name, type, parts }) => {
    const encoded: Blob[] = [];
    await forEachPaced(parts, (part) => encoded.push(new Blob([part])));
    const href = URL.createObjectURL(new Blob(encoded, { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    // Safari asks the user before it reads the address.
    setTimeout(() => URL.revokeObjectURL(href), 5 * MINUTE_MS);
  },
  pick: (type, count) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: `${type},${EXTENSIONS[type]}`,
        multiple: count === 'several',
        hidden: true,
      });
      input.onchange = input.oncancel = () => {
        resolve(Array.from(input.files ?? [], asPicked));
        input.remove();
      };
      // Safari can drop the events of an input that is not in the page.
      document.body.append(input);
      input.click();
    }),
});
