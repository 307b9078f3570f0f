import { deferred, partsOf } from '../basics/deferred';

const part = partsOf(() => import('./sessionDialogs'));

export const LongSessionDialog = deferred(part('LongSessionDialog'));
export const SessionDialog = deferred(part('SessionDialog'));
