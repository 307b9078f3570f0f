// What a test asks of the browser itself rather than of a screen.
import { expect } from '@playwright/test';

/** Keeps the chunks that match from arriving, until the function that it gives is called. */
export const holdBack = async (page, chunks) => {
  let letIn;
  const isLetIn = new Promise((resolve) => (letIn = resolve));
  await page.route(chunks, (route) => isLetIn.then(() => route.continue()));
  return letIn;
};

/** A page can set its badge but not read it. Call this before the app opens. */
export const watchBadge = (page) =>
  page.addInitScript(() => {
    navigator.setAppBadge = async (count) => void (window.badge = count);
  });

export const expectBadge = (page, count) =>
  expect.poll(() => page.evaluate('window.badge')).toBe(count);

/** Presses Enter in the middle of an input method's composition. Gives a way to finish it. */
export const enterWhileComposing = async (page, text) => {
  const devTools = await page.context().newCDPSession(page);
  const end = text.length;
  await devTools.send('Input.imeSetComposition', { text, selectionStart: end, selectionEnd: end });
  await devTools.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  return (composed) => devTools.send('Input.insertText', { text: composed });
};
