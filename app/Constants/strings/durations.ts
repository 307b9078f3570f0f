import { numeral } from './common';

export const DURATIONS = {
  seconds: (seconds: number) => `${seconds} s`,
  minutes: (minutes: number) => `${minutes} min`,
  hours: (hours: number, minutes: string) => `${numeral(hours)} h ${minutes} min`,
} as const;
