// One entry for what a list of tasks needs only once the user acts on it.
export { DRAG_HANDLERS, liftHeldRow, notePress } from './arranging/rowDrag';
export { default as RowTools } from './arranging/RowTools';
export { default as QuickAddLine } from './quickAdd/QuickAddLine';
export { default as TaskMenu } from './TaskMenu';
