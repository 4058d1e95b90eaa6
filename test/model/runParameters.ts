const DEFAULT_SEED = 20270111;

/** To search further than CI does: `MODEL_SEED=7 MODEL_RUN_COUNT=600 npx jest test/model`. */
export function getRunParameters(defaultRunCount: number) {
  return {
    seed: Number(process.env.MODEL_SEED ?? DEFAULT_SEED),
    numRuns: Number(process.env.MODEL_RUN_COUNT ?? defaultRunCount),
    includeErrorInReport: true,
  };
}
