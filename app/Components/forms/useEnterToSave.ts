/** On phones the keyboard's own Done key saves. */
export const useEnterToSave = (_save: () => void): void => undefined;
