/** Phones move the screen reader's focus themselves. */
export const useReturnFocus = (): void => undefined;
