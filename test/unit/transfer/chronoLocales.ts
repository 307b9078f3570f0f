// Jest 29 misreads chrono-node's `exports`, and can't find its single-language entry points.
for (const language of ['de', 'en', 'es', 'fr', 'ja', 'ko', 'nl', 'pt']) {
  const load = () => jest.requireActual('chrono-node')[language];
  jest.doMock(`chrono-node/${language}`, load, { virtual: true });
}
