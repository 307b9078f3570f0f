import type { Unsubscribe } from '@Types/subscription';

const RETRY_MS = 3000;

/** Asks for a chunk of the app until it comes: on a first visit the connection can drop halfway. */
export const keepTrying = <Result>(
  load: () => Promise<Result>,
  onLoaded: (result: Result) => void,
  onFailure?: () => void,
): Unsubscribe => {
  let isWanted = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tryOnce = (): void =>
    void load().then(
      (result) => isWanted && onLoaded(result),
      (error: unknown) => {
        console.warn(error);
        if (!isWanted) return;
        timer = setTimeout(tryOnce, RETRY_MS);
        onFailure?.();
      },
    );
  tryOnce();
  return () => {
    isWanted = false;
    clearTimeout(timer);
  };
};
