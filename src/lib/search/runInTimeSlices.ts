const TIME_SLICE_MS = 8;

/**
 * Runs `steps` to completion and returns to the event loop after each time slice. The first slice is
 * synchronous. Returns a function that cancels the remaining steps.
 */
export function runInTimeSlices<Result>(
  steps: Generator<void, Result>,
  onComplete?: (result: Result) => void,
): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function runSlice(): void {
    const deadline = performance.now() + TIME_SLICE_MS;
    let step = steps.next();
    while (!step.done && performance.now() < deadline) step = steps.next();
    if (step.done) onComplete?.(step.value);
    else timeoutId = setTimeout(runSlice, 0);
  }

  runSlice();
  return () => clearTimeout(timeoutId);
}
