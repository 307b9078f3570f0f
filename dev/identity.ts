import { randomUUID } from 'expo-crypto';

const query = new URLSearchParams(location.search);

// Remembered, because the app rewrites the address as the user moves around.
const setting = (storage: Storage, name: string, otherwise: string): string => {
  const value = query.get(name) ?? storage.getItem(`dev-${name}`) ?? otherwise;
  storage.setItem(`dev-${name}`, value);
  return value;
};

export const FIRST_DEVICE = 'first';

/** `?device=` makes this tab another device, with a store of its own. */
export const deviceName = setting(sessionStorage, 'device', FIRST_DEVICE);

/** `?account=` names the stand-in cloud folder. A new browser profile gets a new, empty one. */
export const accountName = setting(localStorage, 'account', randomUUID());

export const databaseName = deviceName === FIRST_DEVICE ? 'dayrondo' : `dayrondo-${deviceName}`;
