import { compare } from '@Utils/lists';

const FILE_NAME = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}-\d{1,15}\.json$/i;
const DEVICE_ID_LENGTH = 36;

/** Gives each write attempt a name that has never been used. */
export type Namer = () => { name: string; deviceId: string; seq: number };

export const createNamer = (deviceId: string): Namer => {
  let seq = 0;
  return () => ({ name: `${deviceId}-${++seq}.json`, deviceId, seq });
};

export const isChangeFileName = (name: string): boolean => FILE_NAME.test(name);

/** Each device's files in the order it wrote them. */
export const inWritingOrder = (a: string, b: string): number =>
  compare(a.slice(0, DEVICE_ID_LENGTH), b.slice(0, DEVICE_ID_LENGTH)) ||
  a.length - b.length ||
  compare(a, b);
