/** The app's mark: three rings on their way to closing, outermost first. */
export const EMBLEM_RINGS = [
  { color: 'blue', fraction: 0.8 },
  { color: 'green', fraction: 0.55 },
  { color: 'orange', fraction: 0.3 },
] as const;
