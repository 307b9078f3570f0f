// One entry for all that needs Reanimated or Gesture Handler. The bundler loads at launch whatever
// two deferred chunks share, so these libraries must be reachable from this one alone.
export { default as RollingDigits } from './RollingDigits';
export { default as SheetCard } from './SheetCard';
export { default as SortableList } from './SortableList';
export { default as SwipeArea } from './SwipeArea';
export { default as SwipeRow } from './SwipeRow';
