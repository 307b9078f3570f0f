export const bytesOf = (value) =>
  new TextEncoder().encode(typeof value === 'string' ? value : JSON.stringify(value));

/** `content` is text or bytes. */
export const pickedFile = (name, content) => {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, bytes: async () => bytes };
};

export const createTestFiles = () => {
  const handedOver = [];
  let chosen = [];
  return {
    /** Each `{ name, type, text }` that the user was given, oldest first. */
    handedOver,
    /** What the user chooses the next time the picker opens. Without this they cancel. */
    willPick: (...files) => {
      chosen = files;
    },
    handOver: async ({ name, type, parts }) => {
      handedOver.push({ name, type, text: parts.join('') });
    },
    pick: async (_type, count) => chosen.splice(0).slice(0, count === 'one' ? 1 : undefined),
  };
};
