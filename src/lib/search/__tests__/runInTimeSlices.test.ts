import { runInTimeSlices } from '../runInTimeSlices';

const STEP_DURATION_MS = 5;

let completedStepCount: number;

function* runTenSteps(): Generator<void, string> {
  while (completedStepCount < 10) {
    completedStepCount += 1;
    yield;
  }
  return 'result';
}

beforeEach(() => {
  completedStepCount = 0;
  jest.useFakeTimers();
  jest.spyOn(performance, 'now').mockImplementation(() => completedStepCount * STEP_DURATION_MS);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('runInTimeSlices', () => {
  it('returns to the caller when the first slice has elapsed', () => {
    runInTimeSlices(runTenSteps());
    expect(completedStepCount).toBe(2);
  });

  it('passes the result to onComplete once', () => {
    const onComplete = jest.fn();
    runInTimeSlices(runTenSteps(), onComplete);
    jest.runAllTimers();
    expect(onComplete.mock.calls).toEqual([['result']]);
  });

  it('runs no step after cancellation', () => {
    const cancel = runInTimeSlices(runTenSteps());
    cancel();
    jest.runAllTimers();
    expect(completedStepCount).toBe(2);
  });
});
