// One entry for both, since the bundler loads at launch whatever two deferred chunks share.
export { default as LongSessionDialog } from './LongSessionDialog';
export { default as SessionDialog } from './SessionDialog';
