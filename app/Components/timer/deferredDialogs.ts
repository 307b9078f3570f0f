import { deferred } from '../basics/deferred';

export const LongSessionDialog = deferred(async () => ({
  default: (await import('./sessionDialogs')).LongSessionDialog,
}));

export const SessionDialog = deferred(async () => ({
  default: (await import('./sessionDialogs')).SessionDialog,
}));
