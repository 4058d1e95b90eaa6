import { isEqual, omit } from 'es-toolkit';

import type { AppData } from '@/lib/model/types';

/** The content of one commit. */
export interface StoredState {
  data: AppData;
  preRestoreData: AppData | null;
}

export function hasEqualRecords(first: AppData, second: AppData): boolean {
  return isEqual(omit(first, ['settings']), omit(second, ['settings']));
}

/** An automatic backup sets `lastBackupAt` at a moment that no command controls. */
function omitBackupTime({ data, preRestoreData }: StoredState) {
  return [data, preRestoreData].map(
    (value) => value && { ...value, settings: omit(value.settings, ['lastBackupAt']) },
  );
}

function expectOneOf(actual: StoredState, expectedStates: StoredState[]): void {
  const actualValue = omitBackupTime(actual);
  const expectedValues = expectedStates.map(omitBackupTime);
  if (expectedValues.some((value) => isEqual(value, actualValue))) return;
  // Reports the difference from the latest one.
  expect(actualValue).toEqual(expectedValues.at(-1));
}

/** Tracks the states that the running app may show, and those that a launch may load. */
export function createStorageModel(initialState: StoredState) {
  let visibleStates = [initialState];
  /** The last confirmed commit and each attempt since, because a failed write may have applied. */
  let loadableStates = [initialState];

  return {
    getLatestState: () => visibleStates[0],

    /** An edit is shown first and stored second. */
    recordEdit(data: AppData) {
      visibleStates = [{ ...visibleStates[0], data }];
      loadableStates = [...loadableStates, ...visibleStates];
    },

    /** A restore or an erase is stored first and shown second. */
    recordReplacement(outcomes: StoredState[], isCommitted: boolean) {
      if (isCommitted) visibleStates = outcomes;
      loadableStates = isCommitted ? outcomes : [...loadableStates, ...outcomes];
    },

    expectVisibleState(state: StoredState, isSaved: boolean) {
      expectOneOf(state, visibleStates);
      visibleStates = [state];
      if (isSaved) loadableStates = [state];
    },

    expectLoadedState(state: StoredState) {
      expectOneOf(state, loadableStates);
      visibleStates = [state];
      loadableStates = [state];
    },
  };
}

export type StorageModel = ReturnType<typeof createStorageModel>;
