/** Property tests draw the same cases on every run; SEED=n draws others. */
export const seeded = (numRuns = 200) => ({ seed: Number(process.env.SEED ?? 2027), numRuns });
