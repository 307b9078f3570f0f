/** A test planner's storage, as the rows that the browser app keeps in IndexedDB. */
export const rowsOf = ({ device: { mmkv } }) =>
  [...mmkv.values].flatMap(([name, value]) => {
    if (!name.startsWith('row:')) return [];
    const end = value.indexOf('\n');
    const shelves = value.slice(0, end).split(' ').filter(Boolean);
    return { key: name.slice('row:'.length), text: value.slice(end + 1), shelves };
  });

/** Fills the store of the app at `address` without starting the app. */
export const plantRows = async (page, rows, address = '') => {
  await page.goto(`${address}/icons/emblem.svg`);
  await page.evaluate(
    (json) =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open('dayrondo');
        opening.addEventListener('error', reject);
        opening.addEventListener('upgradeneeded', () =>
          opening.result
            .createObjectStore('rows', { keyPath: 'key' })
            .createIndex('shelves', 'shelves', { multiEntry: true }),
        );
        opening.addEventListener('success', () => {
          const transaction = opening.result.transaction('rows', 'readwrite');
          for (const row of JSON.parse(json)) transaction.objectStore('rows').put(row);
          transaction.addEventListener('complete', () => resolve(opening.result.close()));
          transaction.addEventListener('abort', reject);
        });
      }),
    JSON.stringify(rows),
  );
};
