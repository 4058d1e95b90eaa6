import fc from 'fast-check';

interface Command<Target> {
  run: (target: Target) => unknown;
  /** Printed in a counterexample. */
  toString: () => string;
}

/** Returns an arbitrary that binds `run` to random values of `parameters`. */
export function defineCommand<Target, Parameters extends object>(
  name: string,
  parameters: { [Name in keyof Parameters]: fc.Arbitrary<Parameters[Name]> },
  run: (target: Target, values: Parameters) => unknown,
): fc.Arbitrary<Command<Target>> {
  return fc.record(parameters).map((values) => ({
    run: (target) => run(target, values as Parameters),
    toString: () => `${name}(${JSON.stringify(values)})`,
  }));
}

/** Wraps `index`, so that any random number selects an element of a non-empty list. */
export function selectElement<Element>(list: readonly Element[], index: number) {
  return list.at(index % list.length);
}
