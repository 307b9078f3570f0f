// One entry for both, or the CSV library that they share would be loaded at launch.
export { default as Export } from '@Screens/Export/Export';
export { default as Import } from '@Screens/Import/Import';
