const fail = (name) => {
  throw new DOMException(name, name);
};

/** A FileSystemDirectoryHandle as Chromium has it: content lands when its stream closes. */
export const createDirectoryDouble = () => {
  const files = new Map();
  const guard = () => {
    if (directory.permission !== 'granted') fail('NotAllowedError');
    if (directory.failure) fail(directory.failure);
  };

  const fileHandle = (name) => ({
    getFile: async () => {
      guard();
      return new Blob([files.get(name) ?? fail('NotFoundError')]);
    },
    createWritable: async () => {
      guard();
      const swap = `${name}.crswap`;
      files.set(swap, '');
      return {
        write: async (bytes) => {
          files.delete(swap);
          if (directory.full) fail('QuotaExceededError');
          files.set(swap, bytes.slice());
        },
        close: async () => {
          await directory.beforeClose?.();
          files.set(name, files.get(swap));
          files.delete(swap);
        },
      };
    },
  });

  const directory = {
    files,
    subdirectories: [],
    permission: 'granted',
    /** What the user says to a permission prompt. */
    answer: 'granted',
    full: false,
    failure: null,
    queryPermission: async () => directory.permission,
    requestPermission: async ({ mode }) => {
      if (mode === 'readwrite') directory.permission = directory.answer;
      return directory.answer;
    },
    async *values() {
      guard();
      for (const name of files.keys()) yield { kind: 'file', name };
      for (const name of directory.subdirectories) yield { kind: 'directory', name };
    },
    getFileHandle: async (name, { create = false } = {}) => {
      guard();
      if (!files.has(name)) files.set(name, create ? '' : fail('NotFoundError'));
      return fileHandle(name);
    },
    removeEntry: async (name) => {
      guard();
      if (!files.delete(name)) fail('NotFoundError');
    },
  };
  return directory;
};

/** IndexedDB can't store the double, so its choice is kept in memory. */
export const chosenInMemory = (directory) => ({
  get: async () => directory,
  set: async (next) => void (directory = next),
});
