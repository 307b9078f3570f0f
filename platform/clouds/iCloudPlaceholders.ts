/** Until iCloud downloads a file, a stub with this name may stand in its place. */
export const placeholderFor = (name: string): string => `.${name}.icloud`;

/** A file behind a stub still exists: leaving it out would make it look deleted. */
export const realNames = (entries: string[]): string[] => [
  ...new Set(entries.map((entry) => entry.replace(/^\.(.+)\.icloud$/, '$1'))),
];
